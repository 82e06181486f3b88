import ipaddr from 'ipaddr.js';

/** An IPv6 subscriber holds a whole /64, so its addresses count as one. */
export function getNetwork(ipAddress: string): string {
    if (!ipaddr.isValid(ipAddress)) return ipAddress;
    const address = ipaddr.process(ipAddress);
    return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}
