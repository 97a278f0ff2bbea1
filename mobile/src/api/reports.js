import { ignoreStatus } from './ignoreStatus.js';

export const createReport = (client, report) =>
    client.post('/reports', report).catch(ignoreStatus(409));

export const fetchReportQueue = (client, signal) => client.get('/reports', { signal });

export const resolveReports = (client, resolution) => client.post('/reports/resolve', resolution);
