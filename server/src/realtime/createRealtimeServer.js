import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { getActiveMembership } from '../services/membershipAccess.js';
import { authenticateSocket } from './authenticateSocket.js';
import { createAdapterPool } from './createAdapterPool.js';

// A client sends nothing but its handshake.
const MAX_PACKET_BYTES = 10_000;
const REVOKE_ACCESS_EVENT = 'access:revoke';

const getOrganizationRoom = orgId => `org:${orgId}`;
const getUserRoom = userId => `user:${userId}`;
const getMemberRoom = (orgId, userId) => `member:${orgId}:${userId}`;

/** Events are hints to pull. They reach every agent of an organization, so they hold no lead data. */
export function createRealtimeServer({ config, pool, logger }) {
  const io = new Server({
    // Polling would need load-balancer affinity, and would bypass the HTTPS check of upgrades.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
  });
  const adapterEvents = new EventEmitter();
  const adapterPool = createAdapterPool(pool, () => adapterEvents.emit('listening'));

  function handleConnection(socket) {
    const { orgId, userId, expiresAt } = socket.data;
    socket.join([getOrganizationRoom(orgId), getUserRoom(userId), getMemberRoom(orgId, userId)]);

    const expiryTimeout = setTimeout(() => socket.disconnect(true), expiresAt - Date.now());
    socket.on('disconnect', () => clearTimeout(expiryTimeout));

    // A deactivation that committed during the handshake found this socket in no room.
    getActiveMembership(pool, { orgId, userId }).catch(() => socket.disconnect(true));
  }

  function revokeLocalAccess({ room, payload }) {
    io.local.to(room).emit('member:deactivated', payload);
    io.local.in(room).disconnectSockets(true);
  }

  // One message makes each process do both steps, because the adapter can reorder two messages.
  function revokeAccess(revocation) {
    revokeLocalAccess(revocation);
    io.serverSideEmit(REVOKE_ACCESS_EVENT, revocation);
  }

  // Other processes' events were lost while the adapter was not listening. A client whose transport
  // closes reconnects by itself, is authorized again, and pulls.
  function closeLocalTransports() {
    for (const socket of io.sockets.sockets.values()) {
      socket.conn.close();
    }
  }

  return {
    async attach(httpServer) {
      const errorHandler = error => logger.warn(`Socket.IO adapter error: ${error.message}`);
      io.adapter(createAdapter(adapterPool, { errorHandler }));
      await once(adapterEvents, 'listening');
      adapterEvents.on('listening', closeLocalTransports);

      io.use(authenticateSocket({ config, pool, logger }));
      io.on('connection', handleConnection);
      io.on(REVOKE_ACCESS_EVENT, revokeLocalAccess);
      io.attach(httpServer);
    },

    emitToOrganization(orgId, event) {
      io.to(getOrganizationRoom(orgId)).emit(event, { orgId });
    },

    emitToUser(userId, event) {
      io.to(getUserRoom(userId)).emit(event, {});
    },

    disconnectMember({ orgId, userId }) {
      revokeAccess({ room: getMemberRoom(orgId, userId), payload: { orgId } });
    },

    disconnectOrganization(orgId) {
      revokeAccess({ room: getOrganizationRoom(orgId), payload: { orgId } });
    },

    async close() {
      await io.close();
      adapterPool.close();
    },
  };
}
