import type { Context } from '../context'
import { parkChanged } from '../services/parks/changes'
import { readHeat } from '../services/parks/heat'
import { tieChanged } from '../services/visibility/visibility'
import { AreaFeed } from './area-feed'
import type { Hub } from './hub'
import { ParkRooms } from './park-rooms'

export function serveParksLive(hub: Hub, ctx: Context): void {
  const rooms = new ParkRooms(ctx)
  const maps = new AreaFeed()

  hub.onFrame('watch', (connection, { placeId }) => rooms.watch(connection, placeId))
  hub.onFrame('unwatch', (connection, { placeId }) => rooms.unwatch(connection, placeId))
  hub.onFrame('unwatch.area', (connection) => maps.unwatch(connection))
  hub.onFrame('watch.area', async (connection, { west, south, east, north }) => {
    const area = { west, south, east, north }
    maps.watch(connection, area)
    const { items, complete } = await readHeat(ctx, area)
    const counts = items.map((heat) => ({ type: 'heat' as const, ...heat }))
    connection.send(...counts, { type: 'area', ...area, complete })
  })
  hub.onClose((connection) => {
    rooms.leaveAll(connection)
    maps.unwatch(connection)
  })

  parkChanged.subscribe(ctx, async (change) => {
    const delivered = rooms.push(change)
    maps.push(change.heat, rooms.watchersOf(change.heat.placeId))
    await delivered
  })
  tieChanged.subscribe(ctx, async ({ userIds }) => {
    const sockets = userIds.flatMap((userId) => [...hub.socketsOf(userId)])
    await Promise.all(sockets.map((connection) => rooms.reread(connection)))
  })
}
