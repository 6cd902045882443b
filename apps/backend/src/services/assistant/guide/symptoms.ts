import type { Chapter } from './topic'

const CALL_EARLY =
  'Puppies dry out quickly and can catch parvovirus, so call your vet today about {name}.'

export const symptoms: Chapter = {
  vomiting: {
    title: 'Vomiting',
    words:
      'vomit, throw up, threw up, puke, being sick, bile, yellow foam, nausea, upset stomach, regurgitate',
    answer:
      'After a single vomit in a bright adult, offer small drinks, wait a few hours, then give small bland meals for a day. Yellow bile in the morning often eases with a bedtime snack. Call a vet now if it keeps happening, there is blood, water will not stay down, the belly is swollen or sore, or something may have been swallowed.',
    notes: { puppy: CALL_EARLY, senior: 'At {name}’s age, call the vet if it happens again.' },
  },
  diarrhoea: {
    title: 'Diarrhea',
    words:
      'diarrhea, diarrhoea, the runs, runny poop, loose stool, soft poop, sloppy, mushy, watery, mucus, upset tummy, bland diet',
    answer:
      'Mild diarrhea in a lively adult often clears in two days. Keep water available, stop treats, and give small meals of plain chicken and rice or a stomach diet from your vet. Call the vet if it lasts longer, and at once if it is bloody or black, or comes with vomiting or weakness.',
    notes: { puppy: CALL_EARLY },
  },
  constipation: {
    title: 'Constipation',
    words: 'constipated, hasnt pooped, not pooping, cant poop, hard stool, dry poop, straining',
    answer:
      'More water, wet food, a walk and a little plain pumpkin often get things moving. See your vet after two days without a stool, or sooner with pain or vomiting. Do not use human laxatives or enemas. Make sure your dog can pee: straining with no urine is an emergency.',
  },
  itching: {
    title: 'Itchy skin and allergies',
    words:
      'itch, itchy, scratching, allergies, rash, hot spot, bald patch, hair loss, dandruff, flaky, scabs, red skin, licking paws, chewing feet, mange',
    answer:
      'Rule out fleas first. Other common causes are pollen or dust allergies, skin infections, mites and, less often, food. Rinse and dry paws after walks, and stop your dog licking sore spots. See your vet for bald, red, smelly or weeping skin, or itching that lasts over a week, since good treatments exist.',
    notes: { flatFaced: 'Clean and dry {name}’s skin folds daily.' },
  },
  ears: {
    title: 'Ears',
    words: 'ear, ear infection, wax, head shaking, ear mites',
    answer:
      'Healthy ears are pale pink and do not smell. To clean them, use a dog ear cleaner, massage the base, and wipe only what you can see. Never push in a cotton swab. Head shaking, smell, redness or discharge usually means an infection or a grass seed, which needs a vet within a day or two.',
    notes: {
      dropEars: '{name}’s hanging ears trap damp, so check them weekly and dry them after swims.',
    },
  },
  eyes: {
    title: 'Eyes',
    words:
      'eye, discharge, gunk, goop, tear stains, weepy, cloudy, cataracts, conjunctivitis, squinting',
    answer:
      'A little clear or brown crust is normal: wipe it away with damp cotton, and keep hair trimmed back. Tear stains are mostly harmless. Yellow or green discharge, redness, squinting or sudden cloudiness needs a vet the same day, because eyes worsen fast. Do not use human or leftover drops.',
    notes: {
      flatFaced: 'Prominent eyes like {name}’s get ulcers easily, so never wait on a squint.',
    },
  },
  limping: {
    title: 'Limping',
    words:
      'limp, lame, hobbling, sore leg, holding up paw, favoring leg, sprain, hopping, cruciate',
    answer:
      'Look between the pads and at the nails for thorns, cuts or cracks. For a mild limp, allow only short toilet walks on a leash for two days. See a vet if it lasts longer, and the same day if your dog will not put weight on the leg or it is swollen. Do not give human painkillers.',
    notes: {
      puppy: '{name}’s bones are still growing, so have any limp that lasts a day checked.',
      longBacked: 'With {name}’s long back, wobbling or dragging a leg is an emergency.',
    },
    usesActivity: true,
  },
  joints: {
    title: 'Stiff joints and arthritis',
    words:
      'arthritis, stiff, joints, hips, dysplasia, glucosamine, stairs, slowing down, slow to get, getting up, mobility, ramp',
    answer:
      'Stiffness after rest and avoiding stairs or jumps usually mean pain, which your vet can treat. Keeping your dog lean helps most. Give steady, short walks rather than weekend bursts, and add rugs, a ramp and a padded bed. Fish oil has some evidence behind it, and glucosamine has little.',
    notes: {
      large: 'Big dogs like {name} are prone to hip and elbow trouble.',
      giant: 'Very big dogs like {name} often get joint trouble early.',
      longBacked: 'Keep {name} from jumping off furniture, to protect the back.',
    },
    usesActivity: true,
  },
  lumps: {
    title: 'Lumps and bumps',
    words: 'lump, bump, growth, mass, wart, cyst, tumor, tumour, cancer, skin tag, lipoma',
    answer:
      'Many lumps are harmless, but nobody can tell by look or feel. Photograph it beside a coin and book a vet visit, where a quick needle sample often gives the answer. Go sooner if it grows, changes color, bleeds or bothers your dog.',
    notes: { senior: 'Lumps are more common at {name}’s age, so feel all over once a month.' },
  },
  cough: {
    title: 'Coughing and sneezing',
    words:
      'cough, kennel cough, honking, hacking, sneeze, reverse sneezing, runny nose, snoring, snorting',
    answer:
      'A honking cough after mixing with dogs is often kennel cough. It spreads easily and lasts one to three weeks, so stay away from other dogs, use a harness, and phone your vet. Short snorting spells (reverse sneezing) are usually harmless. See the vet promptly if your dog is tired or off food, and at once if breathing is hard.',
    notes: {
      senior: 'A new cough at {name}’s age can come from the heart, so have it checked.',
      flatFaced:
        'Loud breathing is common in dogs like {name} but is not normal. Ask for an airway check.',
    },
  },
  urinary: {
    title: 'Thirst and peeing problems',
    words:
      'uti, urine, bladder, kidney, diabetes, thirsty, drinking more, peeing more, peeing a lot, leaking urine, incontinence',
    answer:
      'Frequent small pees suggest a bladder infection or stones. Drinking and peeing more than usual can mean diabetes, kidney or hormone trouble. Both need a vet within a day or two, so bring a fresh urine sample, and never limit water. Leaking during sleep is treatable. Straining with nothing coming out is an emergency.',
  },
  scooting: {
    title: 'Scooting and anal glands',
    words: 'scoot, anal glands, dragging bottom, bum, butt, rear, fishy smell',
    answer:
      'Scooting or a fishy smell usually means full anal glands, and sometimes worms or allergies. A vet or nurse can check and empty them. Firm stools and a healthy weight help prevent it. Go promptly if there is swelling or pain beside the anus.',
  },
  wounds: {
    title: 'Small cuts and stings',
    words: 'cut, scrape, graze, wound, sting, stung, bee, wasp, splinter, thorn',
    answer:
      'Rinse a small cut with clean water or saline, press on it until any bleeding stops, and prevent licking. For a sting, scrape out the stinger and hold a cold cloth on it. See a vet the same day for any bite or puncture, or a cut that gapes. Go at once for a swollen face, a sting in the mouth, vomiting or trouble breathing.',
  },
  gas: {
    title: 'Gas and hiccups',
    words: 'gas, gassy, fart, flatulence, wind, burp, hiccups, gurgling',
    answer:
      'Gas mostly comes from gulping, table scraps, dairy or a sudden change of food. Try a slow feeder and two weeks with no extras. Hiccups are harmless. See your vet if there is also diarrhea or weight loss, and at once for a tight, swollen belly.',
    notes: { flatFaced: 'Flat-faced dogs like {name} swallow more air when they eat.' },
  },
  grass: {
    title: 'Eating grass',
    words: 'eating grass, grazing, lawn, eating dirt, soil',
    answer:
      'Many healthy dogs graze, and it rarely means they feel ill. Keep your dog off treated lawns and away from grass seeds and slugs. See your vet if it is sudden and frantic, comes with regular vomiting, or extends to soil and stones.',
  },
  'eating-poop': {
    title: 'Eating poop',
    words: 'eats poop, coprophagia, feces, litter box, droppings',
    answer:
      'It is common and seldom a sign of illness. Pick up straight away, call your dog to you for a treat as soon as they finish, and put litter boxes out of reach. Scolding makes dogs quicker at it, and food additives rarely work. Keep worming up to date, and see your vet if it starts suddenly.',
    notes: { puppy: 'Most puppies grow out of it, and {name} probably will.' },
  },
}
