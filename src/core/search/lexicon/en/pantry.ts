export const PANTRY = `
food/groceries/foodstuff: fruit; vegetable/veg/veggie; meat; seafood; dairy/dairy product; baked goods/bakery
  dessert/pudding; candy/sweets/confectionery; snack; grain; pasta; condiment; seasoning; nut; meal/cooked dish
  baking ingredient; canned food/tinned food/canned goods; frozen food; breakfast/breakfast food; egg; baby food
  tofu/bean curd, tempeh, seitan; cooking oil; spread
produce: fruit; vegetable
fruit: apple, pear, quince; banana, plantain; citrus/citrus fruit; berry; grape; melon; cherry
  peach, nectarine, apricot, plum; pineapple, mango, papaya/pawpaw, guava; kiwi/kiwi fruit, passion fruit, lychee
  pomegranate, persimmon, fig; coconut; avocado; olive; dried fruit; star fruit, dragon fruit; rhubarb; tomato
  jackfruit, durian; tamarind
citrus: orange, mandarin/tangerine/clementine/satsuma, grapefruit, kumquat; lemon, lime
berry: strawberry, raspberry, blackberry, mulberry; blueberry, cranberry, currant, gooseberry, elderberry
melon: watermelon, cantaloupe, honeydew
dried fruit: raisin, sultana, prune, dates
vegetable: potato/spud, sweet potato, yam; carrot, parsnip; turnip, rutabaga/swede, beet/beetroot, radish
  onion, shallot, garlic; scallion/spring onion/green onion, leek, chive; tomato; cucumber, pickle/gherkin
  bell pepper/capsicum/sweet pepper/pepper, chili/chilli/chile/chili pepper, jalapeno; eggplant/aubergine
  zucchini/courgette, squash, pumpkin, gourd, marrow; broccoli, cauliflower; leafy greens/greens
  celery, fennel, celeriac; asparagus, artichoke, okra; corn/sweetcorn/maize/corn on the cob; mushroom; legume/pulse
  kohlrabi, daikon, jicama, cassava, taro; butternut squash; radicchio, chicory, collard greens
  water chestnut, bamboo shoot; ginger; avocado; rhubarb
leafy greens: lettuce, spinach, arugula/rocket, watercress, endive; cabbage, kale, chard, bok choy/pak choi
  brussels sprout/sprout, bean sprout
legume: bean, pea, lentil, chickpea/garbanzo; snow pea/mangetout, snap pea
bean: green bean/string bean/french bean; kidney bean, black bean, pinto bean, baked beans; soybean/soya bean, edamame
  fava bean/broad bean, lima bean/butter bean
meat: beef, steak, veal, brisket; ground beef/minced beef/mince, meatball, meatloaf; pork, ham, bacon, prosciutto
  sausage, hot dog/frankfurter/wiener, bratwurst; salami, pepperoni, chorizo; lamb, mutton, venison; poultry
  ribs/spare rib, pork chop; jerky, biltong; cold cuts/lunch meat/deli meat; liver, pate
poultry: chicken, turkey, duck, goose; chicken wing, chicken breast, chicken nugget
seafood: salmon, tuna, cod, haddock, trout; sardine, anchovy, mackerel, herring; shellfish; squid/calamari, octopus
  fish stick/fish finger; caviar/roe; fish
shellfish: shrimp/prawn, lobster, crab, crayfish/crawfish; mussel, clam, oyster, scallop
dairy: milk, cream, buttermilk; butter, margarine, ghee, lard; cheese; yogurt/yoghurt, kefir, sour cream; ice cream
milk: oat milk, soy milk/soya milk, almond milk; condensed milk, evaporated milk, powdered milk/milk powder
cheese: cheddar, gouda, parmesan, swiss cheese/emmental; mozzarella, feta, halloumi; brie, camembert, blue cheese
  cream cheese, cottage cheese, ricotta, mascarpone
baked goods: bread; pastry; cake; cookie/biscuit, cracker, wafer; pie, tart, quiche; muffin, scone, crumpet
bread: loaf, baguette/french bread, sourdough, ciabatta, toast; bread roll/roll, bun, bagel, brioche
  pita/pitta, naan, tortilla, flatbread; breadstick, pretzel; cornbread; breadcrumb, crouton
pastry: croissant, danish, strudel, cinnamon roll/cinnamon bun; doughnut/donut, eclair, churro, cannoli; baklava
cake: cupcake/fairy cake, muffin, brownie; cheesecake, sponge cake, fruitcake; birthday cake, wedding cake
cookie: shortbread, gingerbread, macaron, macaroon, biscotti; fortune cookie
dessert: cake; pie; cookie; pastry; ice cream/gelato, sorbet/sherbet, sundae, frozen yogurt, popsicle/ice lolly/ice pop
  custard, mousse, flan, creme brulee, souffle; trifle, tiramisu, parfait; jello/gelatin/jelly; crumble, cobbler
  meringue; rice pudding, bread pudding, panna cotta; apple pie, pumpkin pie; ice cream cone, snow cone; whipped cream
  doughnut; tart; fudge; candy
candy: chocolate/chocolate bar, truffle, praline, candy bar; lollipop/lolly/sucker, candy cane, hard candy/boiled sweet
  toffee, caramel, fudge, nougat, taffy; gummy/gummy bear, jelly bean, gumdrop, licorice/liquorice; marshmallow
  chewing gum/gum/bubble gum, gumball, breath mint; cotton candy/candy floss; marzipan
snack: potato chips/crisps/chips, tortilla chip, nachos; popcorn; pretzel; cracker, rice cake; trail mix; nut
  granola bar/cereal bar/muesli bar, protein bar, energy bar, flapjack; sunflower seed, pumpkin seed; jerky; dried fruit
  cookie; candy
nut: peanut, almond, cashew, pistachio; walnut, pecan, hazelnut/filbert, macadamia, brazil nut; chestnut, acorn
  pine nut
grain: rice, quinoa, couscous, bulgur; wheat, barley, rye, millet, buckwheat; oats/rolled oats
  cornmeal/polenta, semolina; chia/chia seed, flaxseed/linseed; bran, wheat germ; tapioca, grits
breakfast: cereal/breakfast cereal, cornflakes, granola, muesli, oatmeal/porridge
  pancake/hotcake, waffle, crepe, french toast; omelette/omelet, scrambled egg, fried egg; hash brown; bacon; toast
  bagel
pasta: spaghetti, linguine, tagliatelle, fettuccine, noodle; macaroni, penne, fusilli, rigatoni
  lasagna/lasagne, ravioli, tortellini, gnocchi
noodle: ramen, udon, soba, vermicelli
meal: soup, stew, broth/stock/bouillon, chowder, curry; salad, coleslaw; pizza, calzone; sushi, sashimi
  sandwich, burger/hamburger, cheeseburger, panini; taco, burrito, quesadilla, enchilada, fajita
  french fries/fries/chips, mashed potato, baked potato/jacket potato; dumpling, spring roll/egg roll, samosa, empanada
  kebab/kabob, falafel; risotto, paella, fried rice, stir fry; ready meal/tv dinner; stuffing
  roast, pot roast, schnitzel, cutlet; pot pie, shepherds pie, pasty, sausage roll; corn dog
  mac and cheese/macaroni cheese; onion ring, fritter, croquette, tempura; gyro, shawarma
  chili con carne, goulash, gumbo; fondue; appetizer, canape; leftovers; hot dog; lasagna
condiment: sauce; ketchup/catsup, mustard, mayonnaise/mayo; relish, chutney, pickle, sauerkraut, kimchi; vinegar
  salad dressing/dressing, vinaigrette; dip, salsa, guacamole, hummus/houmous; horseradish, wasabi; caper
sauce: soy sauce/soya sauce, fish sauce, worcestershire sauce; hot sauce/chili sauce, tabasco, sriracha
  tomato sauce, pasta sauce, passata, tomato paste/tomato puree, pesto; barbecue sauce/bbq sauce; gravy; applesauce
spread: jam/jelly/preserves, marmalade; honey, syrup, maple syrup, molasses/treacle; peanut butter, nutella, tahini
cooking oil: olive oil, vegetable oil, sunflower oil, canola oil/rapeseed oil; coconut oil, sesame oil
seasoning: salt, pepper/black pepper/peppercorn; spice; herb; stock cube/bouillon cube
spice: cinnamon, nutmeg, clove, allspice, cardamom; cumin, turmeric, curry powder, saffron; ginger; vanilla
  paprika, cayenne, chili powder/chilli powder; anise/aniseed/star anise; sesame/sesame seed, poppy seed; pepper
  mustard seed, fennel seed, caraway, fenugreek; garam masala, five spice, sumac; garlic powder, onion powder
  chili flakes/chilli flakes
herb: basil, oregano, thyme, rosemary, sage; parsley, cilantro/coriander, dill, chive, tarragon; mint, peppermint
  bay leaf; marjoram, chervil, lemongrass; chamomile/camomile
baking ingredient: flour, cornstarch/cornflour; sugar, sweetener
  baking soda/bicarbonate of soda/bicarb, baking powder, yeast; cocoa/cocoa powder, chocolate chip
  icing/frosting, sprinkles, fondant; food coloring/food colouring; dough, batter, cake mix
sugar: brown sugar, powdered sugar/icing sugar/confectioners sugar, caster sugar/superfine sugar, sugar cube
drink/beverage: coffee, tea, hot chocolate; juice, smoothie, lemonade, cordial; milk, milkshake, eggnog
  soft drink/soda/fizzy drink/soda pop, energy drink, sports drink; alcohol/booze/alcoholic drink
  bottled water/mineral water/water, sparkling water/seltzer/soda water, tonic/tonic water; ice cube/ice
  coconut water, squash drink; protein shake; sangria, punch drink/fruit punch; slushie/slush
soft drink: cola/coke, ginger ale, root beer
coffee: espresso, latte, cappuccino, mocha; coffee bean, ground coffee, instant coffee, coffee pod/coffee capsule
tea: tea bag, green tea, black tea, herbal tea; matcha, chai, iced tea, kombucha
juice: orange juice, apple juice
alcohol: wine; beer, cider; liquor/spirits; cocktail, martini, margarita, mojito; sake, mead
wine: red wine, white wine; sparkling wine, champagne, prosecco, cava; port wine, sherry, vermouth
red wine: merlot, cabernet, pinot noir, shiraz/syrah, malbec; rioja, bordeaux/claret, chianti, barolo
white wine: chardonnay, sauvignon blanc, riesling, pinot grigio
beer: lager, ale, stout, pilsner, ipa
liquor: whisky/whiskey, brandy, cognac, rum; vodka, gin, tequila, schnapps; liqueur
whisky: scotch, bourbon, single malt
tobacco: cigarette, cigar, vape/e cigarette; tobacco pipe/pipe, hookah/shisha; ashtray; humidor
`;
