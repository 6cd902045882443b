import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { clientFrame, errorAnswer, serverEvent } from '@romp/shared'
import { fuzzing, inputFor, type KnownValues } from '../support/from-schema'
import { uploadPhoto } from '../support/media'
import { walker } from '../support/parks'
import { everyRoute, rawRequest } from '../support/raw-request'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

async function newCaller() {
  const [me, other] = [await walker(server), await walker(server)]
  await server.database.pool.query('update users set is_admin = true where id = $1', [me.id])
  const park = await server.addPlace()
  const checkIn = await me.checkIn(park.id)
  const thread = await me.call('openThread', { body: { userId: other.id } })
  const values: [RegExp, string[]][] = [
    [/^id$|^targetId$/, [park.id, me.dog.id, other.id, checkIn.id, thread.id]],
    [/^placeId$/, [park.id]],
    [/^dogIds?$/, [me.dog.id, other.dog.id]],
    [/^(user|provider)Id$/, [me.id, other.id]],
    [/^threadId$/, [thread.id]],
    [/url$|^photos$/i, [await uploadPhoto(server, me)]],
  ]
  const known: KnownValues = (field) => values.find(([name]) => name.test(field))?.[1] ?? []
  return { ...me, known }
}

describe('input of the right shape with hostile values', () => {
  let caller: Awaited<ReturnType<typeof newCaller>> | undefined

  it.each(everyRoute)('%s answers or refuses, and never fails', async (_name, route) => {
    // An earlier route may have ended the session or closed the account.
    await caller?.call('getMe').catch(() => (caller = undefined))
    const { token, known } = (caller ??= await newCaller())
    const part = (schema: typeof route.body) => (schema ? inputFor(schema, known) : fc.constant({}))
    const input = fc.record({
      params: part(route.params),
      query: part(route.query),
      body: part(route.body).map((body) => JSON.stringify(body)),
    })
    const takesInput = route.params ?? route.query ?? route.body

    await fc.assert(
      fc.asyncProperty(input, async (parts) => {
        const { status, text } = await rawRequest(server.url, token, route, parts)
        expect(status, text).toBeLessThan(500)
        if (status >= 400) errorAnswer.parse(JSON.parse(text))
      }),
      takesInput ? fuzzing(10) : { numRuns: 1 },
    )
  })

  it('leaves a socket open and well-spoken, whatever its frames', async () => {
    const { connect, known } = await newCaller()
    const shaped = inputFor(clientFrame, known).map((frame) => JSON.stringify(frame))
    const cutShort = fc.tuple(shaped, fc.nat(60)).map(([text, length]) => text.slice(0, length))
    const frame = fc.oneof({ arbitrary: shaped, weight: 6 }, cutShort, fc.json(), fc.uint8Array())

    await fc.assert(
      fc.asyncProperty(fc.array(frame, { minLength: 40, maxLength: 40 }), async (frames) => {
        const socket = await connect()
        for (const each of frames) socket.ws.send(each)
        await socket.settle()
        for (const event of socket.frames.flat()) serverEvent.parse(event)
        expect(socket.all('error').filter(({ code }) => code === 'internal')).toEqual([])
        await socket.close()
      }),
      fuzzing(15),
    )
  })
})
