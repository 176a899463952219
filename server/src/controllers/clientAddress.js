import ipaddr from 'ipaddr.js';

/** Returns the rate limit key of the client. One IPv6 subscriber controls a whole /64 network. */
export function getClientAddress(request) {
  if (!ipaddr.isValid(request.ip ?? '')) {
    return 'unknown';
  }
  const address = ipaddr.process(request.ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return new ipaddr.IPv6([...address.parts.slice(0, 4), 0, 0, 0, 0]).toString();
}
