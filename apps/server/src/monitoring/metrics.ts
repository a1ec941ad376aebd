import { Counter, Histogram, Registry } from 'prom-client';
import { queueNames } from '../jobs/queues.ts';

/** This process's Prometheus metrics, which `startMetricsServer` serves. */
export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  jobDuration: Histogram<'queue'>;
  jobFailures: Counter<'queue'>;
}

export function createMetrics(): Metrics {
  const registry = new Registry();
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 30],
    registers: [registry],
  });
  const jobDuration = new Histogram({
    name: 'job_duration_seconds',
    help: 'Duration of a job attempt',
    labelNames: ['queue'],
    buckets: [0.1, 0.5, 1, 2.5, 5, 15, 60, 300, 1800],
    registers: [registry],
  });
  const jobFailures = new Counter({
    name: 'job_failures_total',
    help: 'Job attempts that threw an error',
    labelNames: ['queue'],
    registers: [registry],
  });
  // Prometheus sees the first failure as an increase only if the series already exists.
  for (const queue of queueNames) jobFailures.inc({ queue }, 0);
  return { registry, requestDuration, jobDuration, jobFailures };
}
