import { createServer, type Server } from 'node:http'
import type { RequestHandler } from 'express'
import type { Pool } from 'pg'
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client'
import { z } from 'zod'
import { perServer, type Context } from './context'
import type { Hub } from './realtime/hub'

export const metricsOf = perServer(() => {
  const registry = new Registry()
  const registers = [registry]
  const counter = <Label extends string>(name: string, help: string, ...labelNames: Label[]) =>
    new Counter({ name, help, labelNames, registers })
  return {
    registry,
    requests: new Histogram({
      name: 'romp_request_seconds',
      help: 'Time to answer an HTTP request.',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
      registers,
    }),
    slowSockets: counter('romp_slow_sockets_total', 'Sockets dropped for not reading.'),
    gaps: counter('romp_bus_gaps_total', 'Times that events may have been missed.'),
    sweepFailures: counter('romp_sweep_failures_total', 'Sweeps that failed.', 'sweep'),
  }
})

const matchedRoute = z.object({ path: z.string() })

export const timeRequests =
  (ctx: Context): RequestHandler =>
  (request, response, next) => {
    const finish = metricsOf(ctx).requests.startTimer()
    response.once('finish', () => {
      // The pattern and never the path, so that callers cannot make labels without end.
      const route = matchedRoute.safeParse(request.route).data?.path ?? 'other'
      finish({ method: request.method, route, status: response.statusCode })
    })
    next()
  }

/** Prometheus metrics have a listener of their own, so that no proxy rule has to hide them. */
export function metricsServer(ctx: Context, hub: Hub, pool: Pool): Server {
  const { registry } = metricsOf(ctx)
  const gauge = (name: string, help: string, read: () => number) =>
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(read())
      },
    })
  gauge('romp_sockets', 'Signed-in sockets.', () => hub.connections.size)
  gauge('romp_bus_live', '1 while this node hears the others.', () => Number(ctx.bus.isLive))
  gauge('romp_database_waiting', 'Queries waiting for a connection.', () => pool.waitingCount)
  collectDefaultMetrics({ register: registry })

  return createServer((request, response) => {
    if (request.url?.split('?')[0] !== '/metrics') return void response.writeHead(404).end()
    registry.metrics().then(
      (text) => response.setHeader('Content-Type', registry.contentType).end(text),
      () => response.writeHead(500).end(),
    )
  })
}
