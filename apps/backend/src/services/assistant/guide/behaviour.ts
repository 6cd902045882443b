import type { Chapter } from './topic'

export const behaviour: Chapter = {
  barking: {
    title: 'Barking',
    words: 'bark, yap, noisy, quiet, doorbell, mailman, window, whining',
    answer:
      'Work out what the barking is for. For passers-by, cover the window and play background sound. For the doorbell, practice ringing it and tossing treats on a mat. For attention, reward quiet before the barking starts. Shouting and anti-bark collars tend to add stress. If it happens when you are out, film it, as it may be distress.',
    usesActivity: true,
  },
  chewing: {
    title: 'Destructive chewing',
    words: 'chew, gnaw, destroy, destructive, shred, rips, furniture, shoes, couch',
    answer:
      'Dogs need to chew, so give a few safe chews, rotate them, and put tempting things away. Swap calmly when your dog takes the wrong thing. Scolding afterwards teaches nothing. Use a pen or gate when you cannot watch. Damage at doors and windows while you are out suggests distress at being alone.',
    notes: {
      puppy: '{name} will chew most while teething, until about six months.',
      adolescent: 'A second chewing phase is normal at {name}’s age.',
    },
    usesActivity: true,
  },
  digging: {
    title: 'Digging and escaping',
    words: 'dig, holes, yard, garden, flower beds, fence, escape',
    answer:
      'Dogs dig for fun, to cool off, to hunt or to get out. Offer a sandpit with buried toys, fence off what matters, and give shade and company outside. For an escaper, bury wire mesh along the fence and move anything they can climb.',
    notes: {
      hunter: 'Hunting is in {name}’s breeding, so a place to dig works better than a ban.',
    },
    usesActivity: true,
  },
  separation: {
    title: 'Being left alone',
    words:
      'alone, separation anxiety, left, leave home, at work, by himself, by herself, howl, cries when i leave, clingy, follows me',
    answer:
      'Most adults manage about four hours alone, and need a break or a walker beyond that. Film your dog: pacing, howling or scratching at doors is panic, not naughtiness. Practice absences short enough that they stay calm, even seconds, and build slowly. Use a sitter meanwhile. If progress stalls, your vet can help.',
    notes: { puppy: '{name} is too young for more than an hour or two alone.' },
  },
  reactivity: {
    title: 'Barking and lunging at other dogs',
    words:
      'reactive, lunge, other dogs, barks at dogs, growls at dogs, hates dogs, leash aggression',
    answer:
      'This is usually fear or frustration, and a leash makes both worse. Keep far enough away that your dog can look and still eat, and give a treat each time they see a dog. Close the gap over weeks. Turn away when it is too much, and do not jerk the leash. Skip busy parks for now: the Map tab shows which are quiet. A reward-based trainer helps a lot.',
  },
  aggression: {
    title: 'Growling and biting people',
    words: 'aggressive, growl, snap, snarl, bit someone, bites people, bares teeth',
    answer:
      'A growl is a warning, so give space and never punish it. See your vet first, since pain is a common cause, and ask for a qualified behaviorist. Until then avoid the triggers, keep your dog apart from children and visitors, and teach a basket muzzle with treats. Anyone whose skin was broken should wash it well and see a doctor.',
  },
  guarding: {
    title: 'Guarding food and toys',
    words:
      'resource guarding, possessive, protective, food aggression, growls over food, bowl, jealous',
    answer:
      'Guarding is fear of losing something, and taking things away makes it worse. Let your dog eat in peace, apart from other pets. Walk past at a distance and toss something better, so that your approach is good news. Always trade. Get a behaviorist if there has been a bite or there are children at home.',
  },
  'noise-fear': {
    title: 'Fireworks, thunder and loud noises',
    words: 'fireworks, thunder, storm, loud noises, bangs, vacuum, july 4th',
    answer:
      'Walk before dark, shut windows and curtains, play steady sound, and let your dog hide where they like. Comforting them does not make it worse. Between events, play recordings very quietly with treats and raise the volume over weeks. For real panic, see your vet ahead of time. Check tags and gates, as scared dogs bolt.',
    notes: { senior: 'A new fear of noise at {name}’s age can be a sign of pain.' },
  },
  shyness: {
    title: 'Shy and anxious dogs',
    words:
      'shy, timid, nervous, anxious, scared, afraid, fearful, strangers, cowers, hides, confidence, stressed',
    answer:
      'Let your dog set the pace. Ask people to ignore them, turn sideways and toss treats rather than reach out. Keep a steady routine and a place where nobody bothers them. If your dog will not eat, the scary thing is too close. Talk to your vet if fear is sudden or shapes most days.',
  },
  humping: {
    title: 'Humping',
    words: 'hump, mounting',
    answer:
      'Males and females both do it, neutered or not, mostly from excitement or stress rather than dominance. Call your dog away as it starts and offer a chew or a short break. Do not let it go on with other dogs, as it starts fights. See your vet if it is new and comes with licking.',
  },
  'body-language': {
    title: 'Reading body language',
    words:
      'body language, tail, wag, yawn, lip licking, hackles, staring, licks me, head tilt, happy, zoomies',
    answer:
      'Read the whole dog. A loose, wiggly body and a sweeping tail mean ease. Yawning, lip licking, turning away or a tucked tail mean worry. A stiff body, hard stare or high, tight wag means “give me space”. Licking you and gazing softly are usually friendly, and sudden happy sprints are normal.',
  },
  begging: {
    title: 'Begging and stealing food',
    words: 'beg, steal food, counter surfing, table, kitchen, bin, garbage',
    answer:
      'One success keeps the habit going for weeks, so clear the counters, latch the trash can and never feed from the table. Give your dog a stuffed toy on a mat while you cook and eat, and reward them for staying there. A sudden rise in hunger is worth a vet check.',
  },
  chasing: {
    title: 'Chasing',
    words: 'chase, prey drive, squirrels, rabbits, birds, bikes, joggers, livestock, herding',
    answer:
      'Chasing rewards itself, so prevent it with a leash or long line, always near roads and livestock. From a distance, reward your dog for noticing the thing and looking back at you. Give the urge an outlet with tug, a flirt pole or scent games.',
    notes: {
      hunter: '{name}’s breed was made for this, so plan to manage it rather than cure it.',
      herder: 'Herding breeds like {name} are drawn to wheels and runners.',
    },
  },
  children: {
    title: 'Dogs, babies and children',
    words: 'baby, newborn, toddler, kids, children',
    answer:
      'Never leave a dog alone with a baby or young child, however gentle the dog. Before a baby comes, set up gates, shift routines and practice settling on a mat. Teach children not to hug, climb on, or disturb a dog who is eating or resting. Give your dog a place to get away, and seek help at the first growl.',
  },
  'other-pets': {
    title: 'Cats and second dogs',
    words: 'cat, kitten, second dog, another dog, introduce, two dogs, get along',
    answer:
      'Introduce dogs on a side-by-side walk on neutral ground, then feed them apart and put prized toys away. With a cat, swap bedding first, then meet through a gate with the dog on a leash, and give the cat high places and its own room. Allow weeks. A second dog seldom fixes the first one’s problems.',
    notes: {
      hunter: '{name}’s breed may chase small animals, so keep them apart when you are out.',
    },
  },
}
