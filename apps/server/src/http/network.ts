import type { FastifyInstance } from 'fastify'
import ipaddr from 'ipaddr.js'

const MAX_PROXIES_NAMED = 10

/** What a limit by network address counts. One home or phone may use any address of its IPv6 /64. */
export const networkOf = (ip: string): string => {
  // Some proxies add the caller's port.
  const host = ip.replace(/^\[(.+)](?::\d+)?$|^([\d.]+):\d+$/, '$1$2')
  if (!ipaddr.isValid(host)) return 'unknown'
  const address = ipaddr.process(host)
  return String(address.kind() === 'ipv4' ? address : ipaddr.IPv6.networkAddressFromCIDR(`${host}/64`))
}

/** Behind a proxy that is not trusted, all players share one address's limits. The operator is told which it is. */
export const nameUntrustedProxies = (app: FastifyInstance): void => {
  const named = new Set<string>()
  app.addHook('onRequest', (request, _reply, done) => {
    const forwardedFor = request.headers['x-forwarded-for']
    if (forwardedFor && named.size < MAX_PROXIES_NAMED) {
      const { ip, ips = [ip] } = request
      if (ips.length <= String(forwardedFor).split(',').length && !named.has(ip) && ipaddr.isValid(ip)) {
        named.add(ip)
        app.log.warn(`Players behind the proxy at ${ipaddr.process(ip)} share its limits. If it is yours, add it to TRUST_PROXY.`)
      }
    }
    done()
  })
}
