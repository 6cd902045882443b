import { anyOf } from './pattern'

const POISONS = [
  'chocolates?|choc|choccy|cocoa|cacao|brownies?|fudge|truffles|m ms|hersheys?|halloween candy|easter eggs?|advent calendar',
  'grapes?|raisins?|sultanas?|currants?|fruit ?cake|mince pies?|christmas (cake|pudding)|hot cross buns?|trail mix',
  'onions?|garlic|leeks?|chives|shallots|macadamias?|(raw|bread|yeast|pizza) dough|mouldy|moldy|compost|(sea|salt) water',
  'xylitol|birch sugar|sweetener|sugar ?free|sugarless|(chewing|of|some|my) gum',
  'alcohol|beer|wine|vodka|whiskey|liquor|coffee|espresso|caffeine|energy drink',
  'marijuana|cannabis|weed|edibles?|thc|cocaine|meth|fentanyl|nicotine|cigarettes?|tobacco|vape',
  'anti ?freeze|coolant|bleach|detergent|(laundry|dishwasher|tide) (pods?|tablets?)|(drain|oven|toilet|floor) cleaner|chemicals?|gasoline|petrol|paint|glue|mothballs?|essential oils?|tea tree|lithium',
  'poisons?|bait|baited|rodenticide|pesticide|insecticide|herbicide|fertili[sz]er|(slug|snail) pellets|(rat|mouse|weed|ant|slug) ?killer',
  'mushrooms?|toadstools?|fungus|algae|toads?|sago|yew|oleander|foxglove|azalea|rhododendron|lily|lilies|daffodils?|tulips?|bulbs?|conkers?|acorns?|mistletoe',
  'ibuprofen|advil|motrin|nurofen|naproxen|aleve|acetaminophen|paracetamol|tylenol|aspirin|adderall|xanax|antidepressants?|inhaler',
  '(my|our|human|wifes|husbands|moms|mums|dads|grandmas|someones|(bottle|pack|packet|box) of|all (his|her|the))(?! dogs?| puppys?)( \\w+){0,2} (pills?|tablets|meds|medications?|medicine|vitamins|painkillers)',
]

/** What a dog may eat with no alarm. Anything that is not here raises one. */
const HARMLESS = [
  'food|kibble|dinner|breakfast|lunch|supper|meals?|treats?|biscuits?|water|milk|nothing|anything|much|less|more|little|lot|bit|fine|well|ok|normally|fast|quickly',
  'grass|dirt|mud|snow|ice|leaf|leaves|poop|poo|feces|vomit|fly|bugs?|moth|ants?|worms?|paper|tissues?|cardboard|homework',
  'apples?|bananas?|\\w+berry|\\w+berries|\\w*melon|mango|oranges?|pears?|pineapple|carrots?|broccoli|cucumber|lettuce|peas|beans|pumpkin|potato|potatoes|tomato',
  'bread|toast|rice|pasta|eggs?|cheese|yogh?urt|peanut butter|popcorn|chips?|fries|crackers?|sandwich|chicken|turkey|beef|steak|ham|bacon|sausages?|fish|tuna|salmon',
]

const ATE =
  '(ate|eaten|swallowed|(licked|lapped) up|ingested|consumed|drank|gobbled|wolfed|scoffed|scarfed|devoured|gulped|(got|gotten|been) into(?! (a|an|the habit|trouble|bed)\\b))'
const NOT_THE_DOG = '(i|we|ive|i have|i just|not|hasnt|never|hardly|barely)'
const TASTED = `${ATE}|licked|lapped|chewed|munched|nibbled|stole|stolen|snatched|snaffled|grabbed|raided|gave|given|fed|took|had|got|been (at|in|eating)|(is|was|hes|shes|him|her) (eating|chewing|licking|drinking)|swam|exposed|empty|missing|gone|wrappers`

const poison = anyOf(POISONS)
const tasted = anyOf([TASTED])
const aboutTheOwner = anyOf([`${NOT_THE_DOG} (${ATE}|had|got|took)`], 'g')
const askingInGeneral = anyOf([
  'can|could|should|may|safe|ok|okay|bad|good|toxic|poisonous|danger|dangerous|why|which|what|how|keep|stop|allowed',
])

/** Words that end the name of what was eaten. */
const AFTERWARDS =
  'and|but|so|is|was|will|should|can|after|before|with|from|off|out|in|on|at|for|while|when|since|like|this|last|today|yesterday|tonight|earlier|again|then|he|she|i|how|what|why'
const whatWasEaten = new RegExp(`\\b${ATE}(?=((?: (?!(?:${AFTERWARDS})\\b)\\w+){1,7}))`, 'g')
const endsHarmlessly = new RegExp(` (?:${HARMLESS.join('|')})$`)
/** These count even beside something harmless, as in "ate his dinner and a sock". */
const ateObject = anyOf([
  `${ATE} ~ (bones?|carcass|cob|skewer|toothpick|wrapper|foil|pit|stone|rock|bag|string|hook|bottle|sock|toy|ball|battery|magnet|coin|needle|glass|plastic)`,
])

/** A poison counts unless the owner is only asking whether dogs may have it. */
export function mentionsPoisoning(words: string): boolean {
  if (!poison.test(words)) return false
  return tasted.test(words.replace(aboutTheOwner, '_')) || !askingInGeneral.test(words)
}

/** No list of dangers is ever complete, so this goes by the short list of what is harmless. */
export function ateSomethingDoubtful(words: string): boolean {
  const ofTheDog = words.replace(aboutTheOwner, '_')
  const meals = [...ofTheDog.matchAll(whatWasEaten)].map((match) => match.at(-1) ?? '')
  return ateObject.test(ofTheDog) || meals.some((meal) => !endsHarmlessly.test(meal))
}
