import type { AddressInfo, Server } from 'node:net';

/** The port that a listening TCP server was given. */
export const portOf = (server: Server): number => (server.address() as AddressInfo).port;
