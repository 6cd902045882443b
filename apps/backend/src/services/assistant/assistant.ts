import {
  emergencyAdvice,
  findEmergency,
  nearbyVet,
  soundsWorrying,
  VETS_SHOWN,
  vetsWithinReach,
  type EmergencyKind,
  type Point,
  type QuestionInput,
} from '@romp/shared'
import type { Context } from '../../context'
import type { User } from '../../db/schema/accounts'
import type { DogRow } from '../../db/schema/dogs'
import { requireOwnDog } from '../dogs/dogs'
import { findPlaces } from '../places/search/search'
import { takeQuestion } from './allowance'
import { answerAlreadyGiven, listMessages, saveExchange, type Reply } from './conversation'
import { asksForDose, givesDose } from './doses'
import { answerFromGuide, doseRefusal } from './guide-answer'
import { historyOf } from './history'
import { askModel } from './model'
import { subjectOf } from './subject'

const TURNS_SENT = 6

const CAUTION =
  'If this is sudden, severe or getting worse, call a vet now. I can miss an emergency.'

const NOT_KNOWN =
  'I don’t know that one. I can help with feeding, health, grooming, training, behavior and breeds, so try asking another way. If you are worried about your dog, call your vet.'

async function vetsNear(ctx: Context, from: Point | undefined) {
  if (!from) return []
  const vets = await findPlaces(ctx, { from, kind: 'vet', limit: VETS_SHOWN })
  return vetsWithinReach(from, vets).map((vet) => nearbyVet.parse(vet))
}

async function emergencyReply(
  ctx: Context,
  { homeLat, homeLng }: User,
  kind: EmergencyKind,
  near?: Point,
): Promise<Reply> {
  const home = homeLat === null || homeLng === null ? undefined : { lat: homeLat, lng: homeLng }
  const vets = await vetsNear(ctx, near ?? home)
  const nearest = vets[0] ? ` The nearest vet I know of is ${vets[0].name}.` : ''
  return { source: 'emergency', text: emergencyAdvice(kind) + nearest, vets }
}

async function everydayReply(
  ctx: Context,
  userId: string,
  question: string,
  dog?: DogRow,
): Promise<Reply> {
  const now = ctx.clock.now()
  const subject = dog && subjectOf(dog, await historyOf(ctx, dog.id), now)
  const guideAnswer = answerFromGuide(question, subject, now)?.text
  const address = ctx.settings.ASSISTANT_URL
  if (!address || asksForDose(question)) {
    return guideAnswer
      ? { source: 'guide', text: guideAnswer }
      : { source: 'unknown', text: NOT_KNOWN }
  }
  const { items } = await listMessages(ctx, userId, { dogId: dog?.id, limit: TURNS_SENT })
  const text = await askModel(ctx, address, {
    question,
    subject,
    guideAnswer,
    earlier: items.reverse(),
  })
  return givesDose(text)
    ? { source: 'guide', text: doseRefusal(subject, now).text }
    : { source: 'model', text }
}

export async function askAssistant(ctx: Context, user: User, question: QuestionInput) {
  const repeated = await answerAlreadyGiven(ctx, user.id, question.clientId)
  if (repeated) return repeated
  const dog = question.dogId ? await requireOwnDog(ctx, user.id, question.dogId) : undefined
  const emergency = findEmergency(question.text)
  if (emergency) {
    const reply = await emergencyReply(ctx, user, emergency, question.near)
    return (await saveExchange(ctx, user.id, question, reply)).answer
  }

  const giveBack = await takeQuestion(ctx, user)
  let counts = false
  try {
    const usual = await everydayReply(ctx, user.id, question.text, dog)
    const reply = soundsWorrying(question.text)
      ? { ...usual, text: `${CAUTION}\n\n${usual.text}` }
      : usual
    const { answer, isNew } = await saveExchange(ctx, user.id, question, reply)
    counts = isNew
    return answer
  } finally {
    if (!counts) await giveBack()
  }
}
