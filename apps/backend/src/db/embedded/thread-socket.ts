import { Duplex } from 'node:stream'
import { MessageChannel, type MessagePort, type Worker } from 'node:worker_threads'

/** What `pg` needs of a socket, carried to the engine's thread: one driver, and no open port. */
export class ThreadSocket extends Duplex {
  private readonly port: MessagePort

  /** With no engine, the connection ends at once. */
  constructor(engine: Worker | undefined) {
    super()
    const { port1, port2 } = new MessageChannel()
    this.port = port1
    if (engine) engine.postMessage(port2, [port2])
    else port2.close()
    port1.on('message', (chunks: Uint8Array[]) => this.push(Buffer.concat(chunks)))
    port1.on('close', () => this.destroy())
  }

  connect() {
    process.nextTick(() => this.emit('connect'))
  }

  setNoDelay() {}

  ref() {
    this.port.ref()
  }

  unref() {
    this.port.unref()
  }

  override _read() {}

  /** `pg` corks a statement's messages, so each statement crosses to the thread once. */
  override _writev(writes: { chunk: Buffer }[], done: () => void) {
    // A copy of exactly these bytes: posting a Buffer would clone the whole slab behind it.
    const bytes = new Uint8Array(Buffer.concat(writes.map((write) => write.chunk)))
    this.port.postMessage(bytes, [bytes.buffer])
    done()
  }

  override _final(done: () => void) {
    this.port.close()
    done()
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    this.port.close()
    done(error)
  }
}
