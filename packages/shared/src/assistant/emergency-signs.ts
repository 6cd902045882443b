/**
 * How owners describe emergencies. Patterns run on lower-case words with no punctuation, and `~`
 * stands for up to four other words.
 */
export type EmergencyKind =
  | 'poison'
  | 'swallowed'
  | 'bloat'
  | 'breathing'
  | 'seizure'
  | 'heat'
  | 'bleeding'
  | 'injury'
  | 'collapse'
  | 'other'

const CANNOT =
  '(cant|cannot|can not|couldnt|unable to|not able to|can barely|can hardly|struggling to|struggles to)'
const BELLY = '(belly|stomach|tummy|abdomen|gut)'
const SWOLLEN = '(swollen|swelling|swelled|puffy|puffed|puffing|ballooned|blown up|distended)'
const GUMS = '(gums|gum|tongue|lips)'
const BAD_COLOUR = '(blue|bluish|purple|white|pale|grey|gray|yellow)'
const FACE = '(face|muzzle|snout|throat|tongue|lips|head)'
const VOMITING =
  '(vomit|vomits|vomited|vomiting|puke|puked|puking|throwing up|threw up|thrown up|throw up|being sick|been sick|be sick)'
const STOOL = '(diarrhea|diarrhoea|poop|poo|pooping|stool|stools)'
const PEE = '(pee|peeing|wee|urinate|urine)'
const VEHICLE =
  '(car|truck|van|bus|bike|bicycle|scooter|motorbike|motorcycle|vehicle|train|taxi|lorry|suv)'
const NOTHING = '(nothing|no luck|only foam|only drops)'
const LIMB = '(leg|legs|paw|jaw|back|hip|tail|neck|rib|ribs|spine)'

/** Words that say the dog has had something, as opposed to asking whether it may. */
export const TOOK =
  '(ate|eaten|swallowed|swallowing|drank|drunk|licked|lapped|chewed|ingested|consumed|inhaled|gobbled|wolfed|scoffed|scarfed|snaffled|devoured|gulped|munched|nibbled|stole|stolen|snatched|grabbed|raided|gave|given|fed|took|had|got|gotten|been at|been in|been eating|(is|was|hes|shes|caught him|caught her) (eating|chewing|licking|drinking)|swam|exposed|empty|missing|gone)'

/** Dangerous in any amount that an owner would mention. */
export const POISONS = [
  'chocolate|chocolates|choc|cocoa|cacao|brownie|brownies|fudge|halloween candy|easter eggs?',
  'grape|grapes|raisin|raisins|sultana|sultanas|currant|currants|fruit ?cake|mince pies?|christmas (cake|pudding)|hot cross buns?|trail mix',
  'onion|onions|garlic|leek|leeks|chives|shallots|macadamia|macadamias|(raw|bread|yeast|pizza) dough|mouldy|moldy|compost',
  'xylitol|birch sugar|sweetener|sugar ?free|sugarless|(chewing|of|some|my) gum',
  'alcohol|beer|wine|vodka|whiskey|liquor|coffee|espresso|caffeine|energy drink',
  'marijuana|cannabis|weed|edibles?|thc|cocaine|meth|fentanyl|nicotine|cigarettes?|tobacco|vape',
  'antifreeze|anti freeze|coolant|bleach|detergent|(laundry|dishwasher|tide) (pods?|tablets?)|(drain|oven|toilet|floor) cleaner|chemicals?|gasoline|petrol|paint|glue|mothballs?|essential oils?|tea tree',
  'poison|poisons|bait|rodenticide|pesticide|insecticide|herbicide|fertilizer|fertiliser|(slug|snail) pellets|(rat|mouse|weed|ant|slug) ?killer',
  'mushroom|mushrooms|toadstools?|fungus|algae|toad|toads|sago|yew|oleander|foxglove|azalea|rhododendron|lily|lilies|daffodils?|tulips?|bulbs?|conkers?|acorns?|mistletoe',
  'ibuprofen|advil|motrin|nurofen|naproxen|aleve|acetaminophen|paracetamol|tylenol|aspirin|adderall|xanax|antidepressants?|inhaler',
  '(my|our|human|wifes|husbands|moms|mums|dads|grandmas|someones|bottle of|pack of|packet of|box of|all (his|her|the))(?! dogs?| puppys?)( \\w+){0,2} (pills?|tablets|meds|medication|medications|medicine|vitamins|painkillers)',
].join('|')

/** Things that block or tear the gut. */
export const OBJECTS =
  'battery|batteries|magnets?|socks?|underwear|tights|string|thread|ribbon|floss|needles?|pins?|screws?|razor|glass|(fish ?)?hook|skewer|toothpicks?|corn ?cob|cob|(peach|plum|mango|avocado) (pit|stone)|coins?|penny|rocks?|stones?|tampons?|diaper|nappy|balloon|squeaker|(chicken|cooked|turkey|rib|pork)( \\w+){0,4} bones?|carcass'

/** Named conditions, which an owner may also just be reading up on. */
export const CONDITIONS: Partial<Record<EmergencyKind, string[]>> = {
  poison: ['poisoned|poisoning'],
  bloat: ['bloat|bloated|bloating|gdv|torsion', `twisted ${BELLY}`],
  seizure: ['seizure|seizures'],
  heat: ['(heat|sun) ?(stroke|exhaustion)|overheated|overheating'],
  breathing: ['choke|choking|cpr|heimlich|drowning'],
  other: ['anaphylaxis|anaphylactic|hypothermia|frostbite|pyometra|parvo|stroke|heart attack'],
}

/** Signs that count whenever they are mentioned, in order of which first aid to give. */
export const SIGNS: Record<EmergencyKind, string[]> = {
  poison: [
    'overdose|overdosed',
    '(double|wrong|extra) (dose|dosed)',
    'too (many|much) ~ (pills|tablets|meds|medicine|medication|insulin)',
    `${TOOK} ~ (toxic|poisonous)`,
  ],
  swallowed: [
    'swallowed (a|an|the|some|my|his|her|something|part|half)(?! (pill|tablet|food|dinner|treat|kibble|fly|meds))',
    '(string|thread) ~ (hanging|coming|sticking) (out|from)',
  ],
  bloat: [
    `${BELLY} ~ (${SWOLLEN}|hard|tight|huge|drum|twisted)`,
    `(${SWOLLEN}|hard|tight) ${BELLY}`,
    'dry (heave|heaves|heaving)|retching|retches',
    `(${VOMITING}|heaving|gagging) ~ (${NOTHING}|but cant)`,
  ],
  breathing: [
    `(${CANNOT}|not|isnt|stopped|barely|hardly|trouble|difficulty|problems|struggling|fighting|hard to|hard time) (\\w+ ){0,2}(breathe|breathing|breath|air)`,
    '(breathing|breaths) ~ (fast|rapid|rapidly|hard|heavy|heavily|shallow|weird|funny|strange|labored|laboured|stopped)',
    '(labored|laboured|shallow|rapid|heavy|fast) (breathing|breaths)|short of breath',
    'gasping|wheezing|suffocating|choked|strangled|drowned|(turning|going|gone|turned) blue',
    '(stuck|lodged|caught) ~ (throat|windpipe|airway)',
    `${GUMS} ~ ${BAD_COLOUR}|${BAD_COLOUR} (looking )?(gums|tongue)`,
    `${FACE} ~ ${SWOLLEN}|${SWOLLEN} ${FACE}|hives`,
    '(inhaled|breathed in) ~ (smoke|fumes)|house fire',
  ],
  seizure: [
    'seizing|convulsing|convulsion|convulsions|convulsed|spasms|spasming|tremors',
    '(having|had|has) (a |another |two )?(fit|fits)|(is|hes|shes|started|keeps) fitting',
    '(foaming|frothing) ~ mouth|eyes ~ (rolled|rolling|flicking|darting)',
    '(shaking|twitching|jerking|trembling) ~ (uncontrollably|violently|drooling)',
    '(wont|cant) stop (twitching|jerking|trembling)|(stiff|rigid|side) ~ (paddling|jerking)',
  ],
  heat: [
    '(left|locked|trapped|shut) ~ (hot|parked) car|(locked|trapped) ~ car',
    'panting ~ (drooling|wobbly|weak|vomiting)|(wont|cant) stop panting',
  ],
  bleeding: [
    `(bleeding|blood) ~ (heavily|badly|a lot|lots|everywhere|profusely|pouring|gushing|spurting|soaking|(wont|not|doesnt|isnt) (stop|stopping))`,
    '(stop|stopping|keeps|still|heavy|bad|severe) (the )?bleeding|bleeding (from|out)|(is|hes|shes) bleeding',
    '(lot of|lots of|loads of|much|pool of|covered in|losing|pouring|gushing|spurting|coughing|coughed|peeing|pooping) (up )?blood',
    `(${VOMITING}|${STOOL}) (\\w+ ){0,3}(blood|bloody|tarry|coffee grounds)`,
    `(bloody|tarry) (${VOMITING}|${STOOL})|blood in ~ (${VOMITING}|${STOOL})`,
    'hemorrhage|haemorrhage|hemorrhaging|gash|(deep|gaping|open|puncture) (cut|wound|wounds)|(sliced|ripped|torn|split) ~ open',
  ],
  injury: [
    `(hit|struck|clipped|knocked|dragged) ~ by ~ ${VEHICLE}|${VEHICLE} (\\w+ )?(hit|struck|clipped)`,
    '(been|was|got|just|i|we|car|someone) (run|ran|backed|reversed) over|(car|road|traffic) (accident|crash)',
    '(fell|fallen) (off|from|out|down|through)(?! (his|her) (bed|food))(?=( \\w+){1,})|(jumped|leapt) ~ (balcony|window|roof|cliff|moving car)',
    '(been|was|got|just|dog|coyote) (attacked|mauled|savaged|bitten)|(attacked|mauled|bitten|kicked|trampled) by(?! (a )?(flea|tick|mosquito))',
    'impaled|stabbed|crushed|electrocuted|electric shock|scalded|(been|was|got) (shot|burned|burnt)|(burned|burnt) (his|her|by)',
    '(boiling|scalding) (water|oil)|(chewed|bit) ~ (live|power|electric|electrical|lamp) (cord|cable|wire)',
    `(broken|broke|fractured|dislocated) (his |her |a )?(\\w+ )?${LIMB}|${LIMB} ~ (broken|fractured|dislocated|dangling)|bone ~ (sticking|poking|showing)`,
    'snake ?bite|(snake|rattlesnake|adder|copperhead|viper|cobra|scorpion|spider) ~ (bit|bite|stung|got)|(bit|stung) by ~ (snake|rattlesnake|adder|scorpion|spider|swarm)|porcupine',
    '(eye|eyeball) ~ (bulging|popped|socket|punctured|hanging)|head (injury|trauma)|(hit|banged) (his|her) head',
  ],
  collapse: [
    'collapse|collapsed|collapses|collapsing|unconscious|unresponsive|lifeless|fainted|fainting|(passed|passing|blacked) out|keeled over',
    `(${CANNOT}|wont|not|isnt) (stand|standing|get up|getting up|wake|waking|move|moving|respond|responding)(?! (me|us|still|to (his|her|my|the)|on walks))`,
    `${CANNOT} (walk(?! (him|her|my|the|on|past|nicely))|(use|feel|lift) (his|her))`,
    '(gone|went|is|hes|shes) (all |completely )?(limp|floppy)|paralyzed|paralysed|paralysis|(no|weak) (pulse|heartbeat)',
    'legs ~ (stopped working|not working|arent working|dont work|gave out|gave way|giving out)|dragging ~ legs',
    'staggering|wobbly|wobbling|(falling|fell|falls) over|(like|acting|seems|looks) (\\w+ ){0,2}drunk|pressing (his|her) head',
    '(is|hes|shes|be) dying(?! (to|for))',
  ],
  other: [
    `(${CANNOT}|straining to|hasnt been able to) ${PEE}|${PEE} ~ ${NOTHING}|(hasnt|not) (peed|urinated)`,
    `${CANNOT} keep ~ down|(wont stop|cant stop|keeps|constantly|repeatedly) ${VOMITING}`,
    `${VOMITING} ~ (non ?stop|all (day|night)|repeatedly|every (hour|few minutes)|([3-9]|\\d\\d|three|four|five|six|seven|eight|nine|ten|several|many|multiple) times)`,
    '(labor|labour|pushing|contractions|birth) ~ (hours|stuck|no (puppy|puppies|pup))|(puppy|pup) ~ stuck ~ (birth|halfway|half way)',
    '(screaming|crying|yelping|howling) (out )?(in|with) pain|(in) (agony|shock|(severe|terrible|extreme|a lot of) pain)',
    '(suddenly|gone|went) blind|(this is|its|having) an emergency',
  ],
}
