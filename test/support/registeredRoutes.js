/** The `[method, path]` of every route of an Express `app`. */
export const listRoutes = (app) =>
    app.router.stack
        .filter((layer) => layer.route)
        .flatMap(({ route }) =>
            Object.keys(route.methods).map((method) => [method.toUpperCase(), route.path]),
        );
