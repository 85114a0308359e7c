export const CHOCOLATE = `chocolate cake|bar|biscuit|cookie?, chocolate ice cream, chocolatey,
  cocoa, brownie, nutella, cadbury, dairy milk, snickers, kitkat, kit kat, twix, maltesers, hershey,
  lindt`;

export const SWEETS = `sweet, sugar, sugary, candy, sweeties, dessert, pudding, cake, cupcake,
  cookie, biscuit, ice cream, icecream, donut, doughnut, pastry, gummy, haribo, lolly, skittles,
  cheesecake, muffin, fudge, caramel, marshmallow, jelly beans, cinnamon roll|bun,
  gummy bear|worm, jelly babies, toffee`;

export const SALTY_FOOD = `salt, salty, savoury, savory, =crisps, potato|tortilla? =chips, pretzel,
  pickle, olives, popcorn, salted nuts|peanuts, doritos, pringles, soy sauce, salt and vinegar`;

export const CARBS = `carb, carby, carbohydrate, starchy, stodge, stodgy, bread, pasta, toast, rice,
  noodle, potato, bagel, spaghetti, mash, mac and cheese, macaroni, pizza, cereal, baguette,
  sourdough, crumpet, ramen`;

export const FRIED_FOOD = `deep? =fried chicken|food|rice?, greasy, grease, =fries, fry up, burger,
  cheeseburger, nugget, wings, fast|junk|oily|fatty food, fish and chips, chippy, chip shop =chips?,
  =chips and|with gravy|curry, cheesy =chips, greasy|hot =chips, onion ring, mcdonalds, mcdonald,
  maccies, kfc, hash brown, battered, tempura,
  pakora, samosa, bhaji, fritter, spring roll, katsu`;

export const FOOD = `${CHOCOLATE}, ${SWEETS}, ${SALTY_FOOD}, ${CARBS}, ${FRIED_FOOD}, salad, soup,
  sandwich, sarnie, toastie, wrap, burrito, taco, quesadilla, nachos, curry, dal, dhal, stew, chili,
  chilli, casserole, roast, stir fry, sushi, poke, pho, pad thai, dumpling, kebab, falafel, hummus,
  lasagne, lasagna, risotto, paella, biryani, pie, quiche, omelette, omelet, =eggs, bacon, sausage,
  chicken, beef, steak, pork, lamb, turkey, ham, fish, salmon, tuna, prawn, shrimp, tofu, beans,
  lentil, chickpea, quinoa, couscous, veg, veggies, vegetable, broccoli, spinach, avocado, fruit,
  apple, banana, berries, orange, grapes, yogurt, yoghurt, cheese, porridge, oatmeal, oats, granola,
  muesli, pancake, waffle, croissant, smoothie, protein shake|bar, nuts, cracker, leftovers,
  takeaway, takeout, bolognese, meatball, fajita, barbecue, bbq`;
