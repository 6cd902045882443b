import { z } from 'zod'

/** A photo or video on the device. It survives JSON, so it can stand in an unsent write. */
export const pickedFile = z.object({
  uri: z.string(),
  type: z.enum(['photo', 'video']),
  bytes: z.number(),
  /** A picture from a video, where the device could take one. */
  frameUri: z.string().optional(),
})

export type PickedFile = z.output<typeof pickedFile>

/** How each platform reads and keeps files. `name` is a kept file's name. */
export interface DeviceFiles {
  sizeOf(uri: string): Promise<number>
  appendTo(form: FormData, field: string, uri: string): Promise<void>
  keep(name: string, uri: string): Promise<void>
  /** Rejects when the file is gone. */
  uriOf(name: string): Promise<string>
  remove(matches: (name: string) => boolean): Promise<void>
}
