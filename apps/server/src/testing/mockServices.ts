import { once } from 'node:events'
import { createServer } from 'node:http'
import { text } from 'node:stream/consumers'
import { pino } from 'pino'

/** A JSON server on a free loopback port. `answer({ method, path, headers, body })` returns `[status, reply]`. */
export const startMockService = async (answer) => {
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request
    const [status, reply] = await answer({ method, path: url.split('?')[0], headers, body: await text(request) })
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(reply))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => void server.close().closeAllConnections() }
}

/** A logger for `startTestServer`, with all that it has written. */
export const recordedLog = () => {
  const lines = []
  return { log: pino({ base: undefined, timestamp: false }, { write: (line) => lines.push(line) }), text: () => lines.join('') }
}
