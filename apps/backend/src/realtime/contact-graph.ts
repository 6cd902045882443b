interface Vertex {
  readonly id: string
  neighbours: readonly Vertex[]
}

const NONE: readonly Vertex[] = []

/**
 * Who is whose contact, in little memory: each id is held once, and a link is a slot in two arrays
 * of exact length. A person goes when their last link does.
 */
export class ContactGraph {
  private readonly vertices = new Map<string, Vertex>()

  of(id: string): readonly { readonly id: string }[] {
    return this.vertices.get(id)?.neighbours ?? NONE
  }

  linked(a: string, b: string): boolean {
    return this.of(a).some(({ id }) => id === b)
  }

  /** Makes `ids` all of this person's links, and says what that changed. */
  set(id: string, ids: string[]): { added: string[]; removed: string[] } {
    const vertex = this.vertex(id)
    const before = new Set(vertex.neighbours)
    vertex.neighbours = ids.map((each) => this.vertex(each))
    const added = vertex.neighbours.filter((other) => !before.delete(other))
    const removed = [...before]
    for (const other of added) other.neighbours = other.neighbours.concat(vertex)
    for (const other of removed) {
      other.neighbours = other.neighbours.toSpliced(other.neighbours.indexOf(vertex), 1)
    }
    for (const each of [vertex, ...removed]) {
      if (each.neighbours.length === 0) this.vertices.delete(each.id)
    }
    return { added: added.map((each) => each.id), removed: removed.map((each) => each.id) }
  }

  private vertex(id: string): Vertex {
    const vertex = this.vertices.get(id) ?? { id, neighbours: NONE }
    this.vertices.set(id, vertex)
    return vertex
  }
}
