import { netInfoModule } from './support/nativeModules.js';
import { AppRegistry } from 'react-native';
import { assertServices } from '../../mobile/src/services/interfaces.js';

let componentName, services;

beforeAll(async () => {
    netInfoModule.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
    jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
        const renderRoot = getComponent();
        componentName = name;
        services = renderRoot().props.services;
    });
    await import('../../mobile/index.js');
});

test('registers the component name that both native projects start', () => {
    expect(componentName).toBe('Chalkbell');
});

test('passes a complete set of services to App', () => {
    expect(() => assertServices(services)).not.toThrow();
});

test('assertServices names every missing service and method', () => {
    const incompleteServices = {
        ...services,
        notifier: { ...services.notifier, cancel: undefined },
        WebPage: undefined,
    };
    expect(() => assertServices(incompleteServices)).toThrow(
        'services is missing notifier.cancel, WebPage',
    );
});
