import { z } from 'zod'
import {
  clientId,
  id,
  latitude,
  listOf,
  longitude,
  pageQuery,
  requiredText,
  time,
} from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { place } from '../places'
import { MINUTE } from '../time'

export const MAX_QUESTION_LENGTH = 1000
export const QUESTIONS_A_DAY = { free: 30, premium: 200 }
export const ASSISTANT_DISCLAIMER =
  'This is not veterinary advice. If your dog seems unwell or hurt, call a vet.'

/** The most that ASSISTANT_TIMEOUT_MS may be, which the app waits out. */
export const LONGEST_ANSWER_WAIT_MS = 2 * MINUTE

export const nearbyVet = place.pick({ id: true, name: true, address: true, lat: true, lng: true })

export const assistantMessage = z.object({
  id,
  userId: id,
  dogId: id.nullable(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** Where an answer came from. Null on a question. */
  source: z.enum(['emergency', 'guide', 'model', 'unknown']).nullable(),
  disclaimer: z.string().nullable(),
  /** Nearest first, in an emergency. */
  vets: z.array(nearbyVet),
  createdAt: time,
})

export const questionAllowance = z.object({ limit: z.int(), left: z.int(), resetsAt: time })

export const questionInput = z.object({
  clientId: clientId.optional(),
  dogId: id.nullish(),
  text: requiredText(MAX_QUESTION_LENGTH, 'Type a question'),
  /** Where to look for vets in an emergency, if not at home. It is not stored. */
  near: z.object({ lat: latitude, lng: longitude }).optional(),
})

export type NearbyVet = z.output<typeof nearbyVet>
export type AssistantMessage = z.output<typeof assistantMessage>
export type QuestionAllowance = z.output<typeof questionAllowance>
export type QuestionInput = z.output<typeof questionInput>

const aboutDog = { dogId: id.optional() }

export const assistantRoutes = {
  askAssistant: {
    method: 'POST',
    path: '/assistant/messages',
    summary:
      'Asks a question and gives the answer. An emergency is answered even past the daily limit.',
    access: 'user',
    body: questionInput,
    answer: assistantMessage,
  },
  listAssistantMessages: {
    method: 'GET',
    path: '/assistant/messages',
    summary: 'Your conversation about one dog, or about no dog, newest first.',
    access: 'user',
    query: z.object({ ...aboutDog, ...pageQuery(30) }),
    answer: listOf(assistantMessage),
  },
  clearAssistantMessages: {
    method: 'DELETE',
    path: '/assistant/messages',
    summary: 'Deletes that conversation.',
    access: 'user',
    query: z.object(aboutDog),
  },
  getQuestionAllowance: {
    method: 'GET',
    path: '/assistant/allowance',
    summary: 'How many questions you have left today.',
    access: 'user',
    answer: questionAllowance,
  },
} as const satisfies RouteTable
