export const createReport = (client, report) => client.post('/reports', report);

export const fetchReportQueue = (client, signal) => client.get('/reports', { signal });

export const resolveReports = (client, resolution) => client.post('/reports/resolve', resolution);
