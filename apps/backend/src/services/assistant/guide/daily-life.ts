import type { Chapter } from './topic'

export const dailyLife: Chapter = {
  exercise: {
    title: 'How much exercise',
    words: 'exercise, walk, activity, active, energy, hyper, miles, how far',
    answer:
      'Most adult dogs need one to two hours a day over at least two outings, with time to sniff. Small or calm breeds may be content with 30 to 60 minutes. A dog who gets enough settles easily at home. Lagging behind or stiffness the next day means it was too much.',
    notes: {
      puppy:
        '{name} is still growing: give several short, easy outings and free play, with no forced running.',
      senior: 'At {name}’s age, several gentle walks are better than one long one.',
      energetic: '{name}’s breed is at the top of that range once grown, and needs brain work too.',
      flatFaced: 'Keep {name}’s walks short and cool, and stop if breathing gets loud.',
    },
    usesActivity: true,
  },
  enrichment: {
    title: 'Games and boredom',
    words:
      'bored, enrichment, mental stimulation, puzzle, toys, games, indoors, rainy day, entertain, tire out, keep busy',
    answer:
      'Sniffing, licking and thinking tire a dog well. Serve meals in a puzzle toy or rolled towel, hide treats around a room, play tug or hide-and-seek, or teach a trick for five minutes. Rotate toys weekly, and follow games with rest.',
    notes: {
      hunter: 'Scent games should suit {name} especially.',
      herder: '{name}’s breed thrives on learning new tasks.',
    },
    usesActivity: true,
  },
  'dog-park': {
    title: 'At the dog park',
    words: 'dog park, dog run, etiquette, rough play, playing, fighting, wrestling, bullied',
    answer:
      'Go at a quiet time first: the Map tab shows how busy each park is. Unclip inside the gate, leave food and toys behind, and keep watching. Good play is loose and bouncy, with pauses and swapped roles. Stiff bodies, pinning, or one dog trying to get away mean it is time to go. In a fight, use noise or water, and keep your hands away from collars.',
    notes: {
      puppy: 'Wait until {name} is fully vaccinated and at least four months old.',
      small: 'Use the small-dog area for {name} where there is one.',
    },
    usesActivity: true,
  },
  running: {
    title: 'Running and hiking',
    words: 'jog, running partner, run with me, hike, trail, cycling, agility, camping',
    answer:
      'Wait until growth ends, at about a year for small dogs and 18 months or more for big ones, and get your vet’s go-ahead. Start with ten minutes of walking and trotting on soft ground, and add a little each week. Go when it is cool, carry water, and stop if your dog lags.',
    notes: {
      puppy: '{name} is too young for this yet.',
      flatFaced: 'Flat-faced dogs like {name} overheat quickly and should not be running partners.',
    },
    usesActivity: true,
  },
  'hot-weather': {
    title: 'Hot weather',
    words:
      'hot, summer, heatstroke, heatwave, overheating, keep cool, pavement, sunburn, panting, humid',
    answer:
      'Take care above about 70 °F (21 °C), and above 80 °F (27 °C) walk only early or late. If the pavement is too hot for your hand, it is too hot for paws. Carry water, skip fetch, and never leave a dog in a parked car. Frantic panting, drooling or wobbling is heatstroke: pour cool water over your dog and call a vet at once.',
    notes: {
      flatFaced: '{name}’s short muzzle makes heatstroke far more likely, even on mild days.',
      doubleCoat: 'Brush out {name}’s undercoat, but do not shave it.',
      senior: 'Older dogs like {name} cope less well with heat.',
    },
  },
  'cold-weather': {
    title: 'Cold weather',
    words: 'cold, winter, snow, ice, freezing, jacket, sweater, road salt',
    answer:
      'Below about 45 °F (7 °C), small, thin-coated, young and old dogs may need a jacket. Below 20 °F (−7 °C), keep every dog’s outings short. Go in if your dog shivers or lifts their paws. Rinse off road salt, stay off frozen ponds, and keep clear of antifreeze, which is deadly.',
    notes: {
      thinCoat: '{name}’s thin coat gives little warmth, so a jacket is worthwhile.',
      doubleCoat: '{name}’s thick coat should be enough on most days.',
    },
  },
  swimming: {
    title: 'Swimming',
    words: 'swim, pool, lake, beach, sea, river, life jacket, boat',
    answer:
      'Not every dog can swim. Start in calm shallows with a life jacket, never throw a dog in, and show them the way out of a pool. Take breaks, bring fresh water, and rinse and dry the ears afterwards. Stay out of currents and any water with green scum, which can kill.',
    notes: {
      flatFaced: 'Dogs built like {name} can sink fast, so always use a life jacket.',
      longBacked: '{name}’s short legs tire quickly in water.',
    },
  },
  'car-travel': {
    title: 'Car travel',
    words: 'car, drive, road trip, carsick, motion sickness, seat belt, travel',
    answer:
      'Use a secured crate or a crash-tested harness in the back, and stop every two hours. For sickness, travel on a fairly empty stomach with cool air, and build up from sitting in a parked car together to short trips that end somewhere fun. Your vet can prescribe something that works well.',
    notes: { puppy: 'Many puppies outgrow car sickness, and {name} may too.' },
  },
  flying: {
    title: 'Flying and going abroad',
    words: 'fly, plane, flight, airline, cabin, cargo, abroad, pet passport',
    answer:
      'Small dogs can often ride in the cabin in a carrier, and others go in the hold. Ask the airline early, and check the destination’s official rules, since microchip, rabies and certificate steps can take months. Get your dog used to the carrier for weeks, book direct, and do not sedate unless your vet advises it.',
    notes: {
      flatFaced:
        'The hold is dangerous for flat-faced dogs like {name}, and many airlines refuse them.',
    },
  },
  sitters: {
    title: 'Sitters, boarding and daycare',
    words: 'sitter, boarding, kennels, daycare, dog walker, vacation, holiday, going away',
    answer:
      'Anxious and older dogs usually do best at home with a sitter, while sociable ones may enjoy boarding or daycare. Meet first and try a short stay. Leave the usual food, written routines, any medicines and your vet’s details. The Services tab lists verified sitters near you.',
  },
  sleep: {
    title: 'Sleep',
    words:
      'sleep, nap, at night, all night, every night, bedtime, wakes up, bed, dreaming, twitching in sleep',
    answer:
      'Adults sleep about 12 to 14 hours a day, and puppies and seniors up to 18 or 20. Twitching in dreams is normal. For quiet nights, keep a routine, make a last toilet trip, and keep any night outings dull. Sharing your bed is fine if you both like it. A sudden change in sleep is worth a vet visit.',
    notes: {
      puppy:
        '{name} may need a night toilet trip until about four months, and will settle best near you.',
      senior: 'New restlessness at {name}’s age can be pain or dementia.',
    },
  },
  'new-dog': {
    title: 'Bringing a dog home',
    words:
      'new puppy, new dog, adopted, bringing home, first night, first week, supplies, checklist, need to buy, settle in, moving house',
    answer:
      'Have ready a bed, bowls, the food they are used to, a harness, leash, ID tag, chews, a gate or pen and enzyme cleaner. Keep the first days quiet, with a steady routine and few visitors. Book a vet check in the first week and update the microchip. Settling into any new home can take three months.',
  },
  microchip: {
    title: 'Microchips and ID',
    words: 'microchip, chipped, id tag, license, gps tracker',
    answer:
      'A microchip goes in with a quick injection and lasts for life, and many places require one. It is not a tracker and only works if your phone number is current in the registry. Add a collar tag, which gets most dogs home fastest, and check whether your town needs a license.',
  },
  'lost-dog': {
    title: 'A lost or found dog',
    words: 'lost, missing, ran away, stray, found a dog, stolen',
    answer:
      'Post a report in the Rescue hub now, which alerts owners nearby. Search where your dog was last seen, and leave someone at home. Call shelters, vets and the microchip registry. If you spot them, crouch and offer food rather than chase. If you have found a dog, any vet can scan for a chip.',
  },
}
