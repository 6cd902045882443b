import { anyOf } from './pattern'
import { PART, SWOLLEN, VOMITING } from './signs'

/**
 * Kinds of lesser sign, in single words wherever possible. Owners word an emergency in more ways
 * than any list of phrases holds, but seldom without two of these.
 */
const WORRIES = {
  sick: `${VOMITING}|gagging|heaving|diarrho?ea`,
  weak: 'weak|weaker|lethargic|listless|floppy|sluggish|slumped|(just|only) (lying|laying|lies|lays)|(lying|laying|flat) on (his|her) side|no energy|barely',
  dazed:
    'disoriented|dazed|out of it|glazed|glassy|dilated|in circles|bumping into|stumbling|unsteady|off balance|swaying|tilted|acting (strange|weird|odd|funny)|not (himself|herself|right)',
  shaking:
    'shaking(?! (his |her )?head)|shaky|shivering|trembling|twitching|jerking|paddling|rigid',
  drooling: 'drool|drooling|foaming|frothing',
  breath: 'panting|breathe|breathes|breathing|coughing|gulping|air',
  pain: 'groaning|moaning|screaming|screams|screamed|yelps|yelped|yelping|whimpering|crying out|hunched|pain|painful|straining',
  blood: 'blood|bleeding|bloody|bruises|bruising|towels',
  temperature:
    '(is|feels|hes|shes|him|her|ears|paws) (\\w+ )?(cold|freezing)|cold to the touch|(burning|boiling|really|very) hot|burning up|fever',
  restless:
    'wont (drink|nurse|lie down|lay down|settle)|not (drinking|nursing)|cant (settle|get comfortable)|pacing',
  notEating: 'wont eat|not eating|(hasnt|not) eaten|off (his|her) food',
  atRisk:
    'diabetic|unvaccinated|unspayed|heart (condition|disease|failure)|after surgery|(gave|giving) birth|nursing|pregnant',
  swelling: `${SWOLLEN}|pus|welts|blistered|blistering`,
  violence:
    'fight|stung|bitten|bit (him|her|my dog)|grabbed|shook|kicked|fell|hit|crash|landed|slipped|trapped|stuck|tangled',
  wound: `cut|wounds?|punctures?|holes? in (his|her) ${PART}|hanging|flap|sliced`,
  vitalPart: 'throat|chest|neck|tongue|gums|spine|skull|eyeball|heart',
  hazard:
    'pellets|granules|puddle|scum|for (the )?(mice|rats|slugs)|glass|hook|wire|snake|spider|smoke|fire|the shed|garage|under the sink|insulin|pills|pulled (him|her) out|in the (sun|heat)',
  tasted: 'licked up|lapped|chewed (up|open|through)|ripped open|swam|swallow',
  sudden:
    'sudden|suddenly|out of nowhere|by (accident|mistake)|accidentally|right now|mins? ago|minutes ago|hour ago|getting worse|found (him|her)|came home|hurry|asap|freaking out|panicking',
}

const patterns = Object.values(WORRIES).map((pattern) => anyOf([pattern]))

export const countWorries = (words: string) => patterns.filter((worry) => worry.test(words)).length
