import { plainWords } from '@romp/shared'

const MEDICINE =
  /\b(medicines?|medications?|meds|drugs?|pills?|tablets?|capsules?|painkillers?|antibiotics?|antihistamines?|sedatives?|laxatives?|aspirin|ibuprofen|advil|naproxen|aleve|tylenol|acetaminophen|paracetamol|benadryl|piriton|zyrtec|claritin|pepto|pepcid|imodium|melatonin|cbd|insulin|peroxide|charcoal|rimadyl|metacam|apoquel|dramamine|\w{2,}(profen|oxicam|pentin|azole|cillin|mycin|cycline|mectin|isone|olone|azepam|zolam|odone|adol|xetine|idine|izine|hydramine))\b/

const NUMBER = String.raw`(\d+|[½¼¾]|one|two|three|four|five|ten|half|quarter)`
const amountIn = (units: string) =>
  new RegExp(String.raw`(^|[^a-z])${NUMBER}[\s-]*(of )?(an? )?(\w+ )??(${units})\b`, 'i')

const DOSE = amountIn('mg|mcg|ug|µg|milligrams?|micrograms?|iu|tablets?|pills?|capsules?')
const SPOONFUL = amountIn(
  'ml|cc|millilit(er|re)s?|g|grams?|units?|drops?|teaspoons?|tsp|tablespoons?|tbsp',
)

export function asksForDose(question: string): boolean {
  const words = plainWords(question)
  if (/\b(doses?|dosages?|dosing|\d*mg|milligrams?)\b/.test(words)) return true
  return /\b(how (much|many)|what (amount|strength))\b/.test(words) && MEDICINE.test(words)
}

export const givesDose = (answer: string) =>
  DOSE.test(answer) || (SPOONFUL.test(answer) && MEDICINE.test(plainWords(answer)))
