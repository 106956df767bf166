/** Telling this computer from others. */
import { BlockList, isIPv6 } from 'node:net';

const LOOPBACK = new BlockList();
LOOPBACK.addSubnet('127.0.0.0', 8);
LOOPBACK.addAddress('::1', 'ipv6');

const FORWARDING_HEADER =
  /^(forwarded|via|x-forwarded-.*|x-real-ip|(x|true)-client-ip|cf-connecting-ip)$/;

/** Whether a host name or an address, bracketed or not, can only mean this computer. */
export function isLoopback(host) {
  const address = host.replace(/^\[|\]$/g, '');
  return address === 'localhost' || LOOPBACK.check(address, isIPv6(address) ? 'ipv6' : 'ipv4');
}

/** Whether a request was made on this computer, and not passed on by a proxy that runs on it. */
export const isLocalCaller = ({ socket, headers }, { trustProxy }) =>
  !trustProxy &&
  isLoopback(socket.remoteAddress ?? '') &&
  !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
