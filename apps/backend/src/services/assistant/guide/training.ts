import type { Chapter } from './topic'

export const training: Chapter = {
  'first-cues': {
    title: 'Starting training: name, sit and down',
    words:
      'train, teach, sit, lie down, commands, cues, obedience, basics, clicker, tricks, roll over, play dead, shake paw, stubborn, rewards',
    answer:
      'Start with your dog’s name, then sit, down and coming when called. For sit, lift a treat slowly back over the nose, say “yes” as the bottom lands, and reward. For down, lower it between the paws. Add the word once the move is easy. Tricks work the same way, in small steps. Practice for a few minutes several times a day, and make it easier if your dog fails twice.',
    notes: {
      puppy: 'Two minutes at a time is plenty for {name}.',
      adolescent: 'Teenage dogs like {name} seem to forget things. Go back a step, and it returns.',
      senior: '{name} is not too old to learn, but skip positions that look stiff.',
    },
  },
  stay: {
    title: 'Stay, wait and settle',
    words: 'stay, wait, settle, mat, impulse control, door dashing',
    answer:
      'Ask for a sit, count one second, reward, then say a release word such as “okay”. Build up time first, then distance, then distractions, one at a time. Walk back to reward rather than calling your dog out. If they get up, the step was too big. Teach waiting at doors and settling on a mat the same way.',
  },
  recall: {
    title: 'Coming when called',
    words: 'recall, come, come back, call, ignores me, runs off, off leash, long line, whistle',
    answer:
      'Choose a fresh word, say it once indoors, and pay with something wonderful every time. Then practice outside on a long line clipped to a harness, adding distractions slowly. Often call, reward and let your dog go again, so that coming does not end the fun. Never scold a dog who comes late. Stay in fenced places until it is reliable.',
    notes: {
      adolescent: 'Recall often dips at {name}’s age, so go back to the long line for a while.',
      hunter:
        '{name}’s breed was made to follow a scent or a chase, so fenced places may always be safest.',
    },
  },
  pulling: {
    title: 'Walking on a loose leash',
    words:
      'pull, leash, heel, tugging, yanks, drags me, harness, collar, loose leash, refuses to walk',
    answer:
      'Reward your dog at your side every few steps, starting somewhere dull. When the leash tightens, stop, and move on once it is slack, so that pulling never pays. A well-fitted harness with a front clip helps while you train. Avoid choke, prong and retractable gear. A dog who refuses to walk may be scared or sore, so do not drag them.',
    notes: {
      flatFaced: 'Use a harness for {name}, since a collar presses on the airway.',
      energetic: 'A short game before the walk will help {name} concentrate.',
    },
  },
  'house-training': {
    title: 'House training',
    words:
      'potty, toilet training, housebreaking, accidents, pee inside, pee in house, poop in house, pee pads, carpet, rug, floor, marking',
    answer:
      'Go out after every sleep, meal and game, and reward on the spot as your dog finishes. Indoors, watch closely or use a pen. Clean accidents with an enzyme cleaner and never punish, which only teaches hiding. Most puppies are reliable by about six months. Marking indoors responds to the same plan. If a trained dog starts having accidents, see your vet first.',
    notes: {
      puppy: 'By day, {name} can wait about an hour for each month of age at most.',
      senior: 'At {name}’s age, new accidents often have a medical cause.',
      small: 'Small dogs like {name} need more trips and often take longer.',
    },
  },
  crate: {
    title: 'Crate training',
    words: 'crate, cage, playpen, den',
    answer:
      'A crate is kind when it is a chosen bed and never a punishment. It should be big enough to stand, turn and stretch in. Feed meals inside with the door open, then close it for seconds and build up. If your dog cries, go back a step, and stop if they panic. By day, keep it to about four hours for an adult.',
    notes: {
      puppy:
        'Keep {name}’s daytime spells to an hour or two, and put the crate by your bed at first.',
    },
  },
  'leave-it': {
    title: 'Leave it and drop it',
    words:
      'leave it, drop it, let go, give back, scavenging, picks up, eats everything, street, trash, fetch, muzzle',
    answer:
      'For “drop”, offer a treat while your dog holds a toy, say the word as they let go, then give the toy back. For “leave it”, hold food in a closed fist and reward from the other hand when they back off, then move to the floor and the street. Trade rather than chase. A basket muzzle, introduced with treats, keeps a keen scavenger safe.',
  },
  jumping: {
    title: 'Jumping up',
    words: 'jump, jumping up, leaps, greeting, guests, visitors, knocks over',
    answer:
      'Dogs jump for attention, and pushing them off counts as attention. Turn away, and greet the moment four paws are down. Scatter treats on the floor as people arrive, or ask for a sit. Use a leash or gate with visitors, and have everyone keep to the same rule.',
  },
  mouthing: {
    title: 'Puppy biting',
    words: 'puppy biting, biting, nip, mouthing, teething, play biting, hands, ankles',
    answer:
      'Mouthing is normal and fades by six or seven months. Keep a long toy at hand and offer it before teeth reach skin. If they do, calmly stop the game for a few seconds. Wild biting usually means a puppy needs a nap. Chilled rubber toys soothe teething. Never hold the mouth shut or smack.',
    notes: {
      adult:
        '{name} is grown, so get a trainer’s help if the biting is hard or comes with a stiff body.',
      herder: 'Herding breeds like {name} go for moving feet: stand still, then offer a tug toy.',
    },
  },
  socialising: {
    title: 'Socializing',
    words:
      'socialize, socialise, socialization, meet other dogs, meeting people, make friends, go outside, first walk',
    answer:
      'Puppies accept new things most easily until about 14 weeks. Offer short, happy meetings with people, sounds, surfaces and handling, and let your dog choose to approach. Before vaccines are finished, carry your puppy outdoors and meet only healthy, vaccinated dogs, at home or in a good class. Older dogs can still learn, with more distance and time.',
  },
  trainers: {
    title: 'Trainers and training methods',
    words:
      'trainer, class, behaviorist, punish, discipline, shock collar, e collar, choke chain, prong, dominance, alpha',
    answer:
      'Look for a certified trainer who uses rewards and lets you watch a class. Shock collars, prong collars and “dominance” methods raise the risk of fear and aggression, and work no better. For biting or panic, ask your vet for a behaviorist. You can book a verified trainer in the Services tab.',
  },
}
