import type { Chapter } from './topic'

export const feeding: Chapter = {
  'meal-amount': {
    title: 'How much and how often to feed',
    words:
      'feed, fed, meals, much food, much kibble, many cups, portion, amount, cups, grams, scoop, calories, schedule, twice, breakfast, dinner, hungry, gulps, eats too fast, slow feeder',
    answer:
      'Start from the chart on the bag, using the weight your dog should be, and weigh the food rather than scooping it. Most adults do well on two meals a day. Check the waist and ribs every two weeks and change the amount by about a tenth if needed. Keep treats under a tenth of the day’s calories. A slow-feeder bowl helps a dog who gulps.',
    notes: {
      puppy:
        '{name} is a puppy: give four meals a day until three months, three until six months, then two.',
      senior:
        'Older dogs like {name} often need fewer calories, but weight loss you did not plan needs a vet.',
      deepChested:
        '{name}’s build carries a risk of bloat, so split the food into two or three meals and keep things calm for an hour afterwards.',
      gainsWeight: '{name}’s breed acts hungry even when well fed, so trust the scales.',
    },
    usesActivity: true,
  },
  'choosing-food': {
    title: 'Choosing a food',
    words:
      'brand, kibble, dry food, wet food, canned, grain free, diet, nutrition, ingredients, protein, vegan, vitamins, supplements',
    answer:
      'Pick a food labeled complete and balanced for your dog’s life stage (AAFCO or FEDIAF), from a maker that employs a veterinary nutritionist. Dry and wet are both fine. Grain allergies are rare, and some grain-free foods rich in peas or lentils have been linked with heart disease, so ask your vet before choosing one. A complete food needs no added vitamins.',
    notes: {
      puppy:
        '{name} needs a food made for growth. If they will be big, choose a large-breed puppy food.',
      senior: 'At {name}’s age, let a check-up guide the choice, since senior foods vary a lot.',
    },
  },
  'changing-food': {
    title: 'Changing food',
    words:
      'switch, switch kibble, switch food, change food, swap, transition, new food, different food, adult food, puppy food',
    answer:
      'Change over about a week: a quarter new food for two days, then half, then three quarters, then all. Slow down if stools go soft. Move from puppy to adult food when growth ends, which is about 10 to 12 months for small dogs, 12 to 15 for medium ones and 18 to 24 for the largest.',
  },
  'safe-foods': {
    title: 'Human foods that are safe to share',
    words:
      'fruit, vegetables, apple, banana, blueberries, strawberries, watermelon, mango, orange, carrot, broccoli, cucumber, pumpkin, potato, egg, cheese, yogurt, milk, peanut butter, bread, rice, chicken, fish, popcorn, table scraps, snack',
    answer:
      'In small amounts, these are fine for most dogs: carrot, cucumber, green beans, broccoli, cooked pumpkin or potato, banana, berries, and apple, melon, orange or mango without seeds, stones or peel. So are plain cooked chicken, fish, egg and rice, and plain bread or popcorn. Dairy upsets some dogs. Peanut butter must be free of xylitol. Never give grapes, raisins, onion, garlic, chocolate or macadamias, and check any food not named here before sharing it.',
    notes: {
      small: 'Cut pieces small for {name}, and remember that a little is a lot of calories.',
    },
  },
  'toxic-foods': {
    title: 'Foods that are poisonous',
    words:
      'toxic, dangerous, harmful, never eat, chocolate, cocoa, grapes, raisins, onion, garlic, xylitol, sweetener, macadamia, nuts, avocado, alcohol, beer, coffee, caffeine, dough, cherries, mushrooms',
    answer:
      'Never give chocolate, grapes, raisins, sultanas, onion, garlic, leeks, macadamias, alcohol, coffee, raw yeast dough, wild mushrooms, moldy food or anything with xylitol (birch sugar). They can harm the heart, kidneys, liver or blood, and signs may take days to show. Avocado, fruit stones, corn cobs and fatty leftovers are best avoided too. If your dog has had any of the poisonous ones, call a vet now rather than waiting for signs.',
    notes: { small: 'For a dog of {name}’s size, a very small amount can be dangerous.' },
  },
  chews: {
    title: 'Treats, bones and chews',
    words: 'bone, rawhide, antler, hoof, bully stick, dental stick, treats, marrow',
    answer:
      'Never give cooked bones, which splinter. Antlers, hooves and weight-bearing bones can crack teeth: if your thumbnail cannot dent it, it is too hard. Rawhide can choke or block a dog who swallows chunks. Stuffed rubber toys and digestible chews are safer. Stay nearby, and take a chew away once it is small enough to swallow.',
    notes: { puppy: '{name}’s baby teeth break easily, so choose soft puppy chews.' },
  },
  weight: {
    title: 'A healthy weight',
    words:
      'weight, overweight, fat, obese, chubby, chunky, heavy, slim, lose weight, gain weight, underweight, thin, skinny, ribs, weigh, pounds',
    answer:
      'You should feel the ribs easily under a thin cover, and see a waist from above. To slim a dog, weigh every meal, cut the total by about a tenth, count treats, and add walking gradually. Aim to lose about 1% of body weight a week. If ribs and hips stand out, or weight changes with no change in food, see your vet.',
    notes: {
      puppy: '{name} is still growing, so ask your vet before cutting food.',
      gainsWeight: '{name}’s breed puts on weight easily, so weigh in monthly.',
      longBacked: 'Staying lean takes strain off {name}’s long back.',
      flatFaced: 'Staying lean will help {name} breathe.',
    },
    usesActivity: true,
  },
  water: {
    title: 'Drinking water',
    words: 'water, drink, hydration, dehydrated, ice cubes',
    answer:
      'Keep fresh water out at all times, and carry some on walks. Dogs drink roughly an ounce per pound of body weight a day, more in heat and less on wet food. Ice cubes are fine for most. Tacky gums, sunken eyes or a day without drinking need a vet, and so does a lasting rise in thirst.',
  },
  'raw-diet': {
    title: 'Raw and home-cooked diets',
    words: 'raw, barf, homemade, home cooked, cook, fresh food',
    answer:
      'Raw diets have no proven benefit over a complete cooked food, and can carry salmonella and other germs to dogs and people. Avoid them if anyone at home is very young, old, pregnant or unwell. Most home recipes lack nutrients, so if you want to cook, get a recipe from a veterinary nutritionist and follow it exactly.',
    notes: { puppy: 'An unbalanced diet can harm {name}’s growing bones for life.' },
  },
  appetite: {
    title: 'Fussy eating and lost appetite',
    words:
      'picky, fussy, nose up, stopped eating, isnt eating, appetite, not eating, wont eat, refuses food, off food, skips meals, leaves dinner',
    answer:
      'A bright, playful dog who skips one meal is usually fine. Put food down for 15 minutes, lift it until the next meal, and cut back on treats. A splash of warm water helps. Call your vet if your dog has not eaten for a day, or sooner with vomiting, tiredness or trouble chewing.',
    notes: {
      puppy: 'Puppies have few reserves: call the vet if {name} misses two meals.',
      senior: 'At {name}’s age, new fussiness often means sore teeth or illness, so book a check.',
    },
  },
}
