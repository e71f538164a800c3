export const KITCHEN = `
appliance/home appliance/household appliance/domestic appliance: kitchen appliance; white goods/major appliance
  vacuum cleaner; iron; clothes steamer; heater; fan; air conditioner; sewing machine; hair dryer; water heater
  air purifier/air cleaner, humidifier, dehumidifier; steam cleaner; carpet cleaner; water softener
white goods: refrigerator; freezer; stove; oven; dishwasher/dishwashing machine; washing machine; dryer; washer dryer
kitchen appliance: refrigerator/fridge/icebox/frig, freezer/deep freeze/deep freezer; dishwasher; small appliance
  stove/cooker/range/kitchen range/kitchen stove/cooking range, oven, cooktop/hob/stovetop/range top
  microwave/microwave oven/micro oven
  range hood/cooker hood/extractor hood/vent hood/extractor/kitchen hood/exhaust hood
  garbage disposal/waste disposal/garburator; ice maker/ice machine; water dispenser/water cooler; trash compactor
refrigerator: fridge freezer, mini fridge, wine fridge/wine cooler/wine refrigerator, kegerator
freezer: chest freezer, upright freezer, fridge freezer
stove: gas stove/gas cooker/gas range, electric stove/electric cooker/electric range, range cooker
oven: wall oven, convection oven/fan oven, steam oven; toaster oven/mini oven; pizza oven; microwave
cooktop: induction cooktop/induction hob, gas cooktop/gas hob, hot plate, burner
small appliance: kettle/tea kettle/electric kettle/water boiler/water kettle/electric jug, hot water dispenser, samovar
  toaster/bread toaster, toaster oven; coffee maker/coffee machine/coffee brewer; coffee grinder/coffee mill/grinder
  milk frother/frother
  blender/liquidiser/liquidizer, food processor, mixer/food mixer, juicer/juice extractor/juice maker, food chopper/chopper
  slow cooker/crock pot, pressure cooker, multicooker/instant pot, rice cooker; egg cooker/egg boiler; fryer/frier
  bread maker/bread machine; ice cream maker/ice cream machine, yogurt maker/yoghurt maker
  waffle maker/waffle iron/waffle machine, sandwich maker/toastie maker/sandwich toaster, panini press/panini grill, crepe maker
  popcorn maker/popcorn machine/popcorn popper; soda maker/sodastream; dehydrator; sous vide, vacuum sealer
  meat grinder/mincer, meat slicer/slicer; pasta maker/pasta machine; food steamer/steamer; soup maker
  fondue set/fondue pot, raclette; electric grill/contact grill/health grill/table grill, griddle; coffee urn/tea urn, tea maker
  plate warmer, warming tray, mug warmer; electric knife; electric skillet; chocolate fountain, cotton candy machine
  grain mill/flour mill; thermomix; ice crusher; bottle warmer
blender: immersion blender/hand blender/stick blender/wand blender, smoothie maker, nutribullet, vitamix
mixer: stand mixer/kitchen machine, hand mixer/electric whisk; kitchenaid
fryer: air fryer, deep fryer/deep fat fryer
coffee maker: espresso machine/espresso maker, nespresso, keurig, bean to cup
  percolator, moka pot/stovetop espresso maker, coffee pot
  french press/cafetiere/coffee press, aeropress, pour over/coffee dripper
kitchenware/kitchen equipment/kitchen supply: cookware; bakeware; tableware; kitchen utensil; food storage
  kitchen linen; knife block; spice rack; dish rack/dish drainer/draining rack; paper towel holder
  water filter/filter jug
cookware/pots and pans: pot/cooking pot, pan; lid; tagine; bain marie/double boiler; steamer basket; splatter guard
  fish kettle, poacher; roasting rack; pan set, cookware set; chip pan; cast iron pan; le creuset, pyrex
pot: saucepan/sauce pot, stockpot/soup pot, dutch oven/cocotte, casserole dish/casserole, cauldron; teapot; coffee pot
pan: frying pan/skillet/fry pan, wok, saute pan, griddle, grill pan; saucepan; roasting pan/roasting tin/roaster
  crepe pan/pancake pan, omelette pan, paella pan; milk pan, braiser; cake pan; loaf pan; muffin pan; baking sheet
bakeware/baking supply: baking sheet/baking tray/cookie sheet/sheet pan/oven tray, baking dish/oven dish/baking pan/ovenware, pizza stone
  cake pan/cake tin, springform, bundt pan, loaf pan/loaf tin/bread pan, muffin pan/muffin tin/cupcake pan
  pie dish/pie pan/pie plate, tart pan/flan dish, ramekin; cooling rack/wire rack; rolling pin; mixing bowl
  cookie cutter/biscuit cutter/pastry cutter, mold/mould; piping bag/pastry bag/icing bag; pastry brush/basting brush
  dough scraper/bench scraper; proofing basket/banneton; baking mat; cupcake liner/cupcake case/muffin case
  cake board, cake carrier; pastry blender, pastry wheel; flour sifter; pie weights/baking beans; pizza pan/pizza tray
  pudding basin; ice pop mold/lolly mould
tableware: dishes/dish/crockery/dinnerware/dishware/chinaware
  cutlery/silverware/flatware/eating utensil/knives and forks; drinkware; serveware
  coaster/drink mat/beer mat, trivet/hot pad/pot stand; napkin ring, napkin holder
  salt shaker/salt cellar, pepper shaker, pepper mill/pepper grinder/pepper pot; salt mill/salt grinder; spoon rest
  place card; placemat; napkin
dishes: plate, saucer, platter; bowl; cup; dinner set/dinner service, china, tea set/tea service; egg cup
plate: dinner plate, side plate, dessert plate; paper plate; charger plate
bowl: cereal bowl, soup bowl, pasta bowl; salad bowl, serving bowl, fruit bowl, mixing bowl; sugar bowl; punch bowl
serveware: tray/serving tray, platter/serving plate, cheese board, cake stand, lazy susan; tureen, chafing dish
  pitcher/jug/ewer/water jug, carafe, decanter, creamer/milk jug; teapot, kettle; gravy boat/sauce boat; butter dish
  cruet; serving dish, casserole dish; toast rack; wine bucket/champagne bucket; drink dispenser/beverage dispenser
  tea cosy/tea cozy; charcuterie board; honey pot; cake dome
drinkware: cup, mug, glass/drinking glass, tumbler, beaker; straw/drinking straw
  water bottle/drink bottle/drinking bottle/sports bottle, thermos/vacuum flask/flask/thermos flask/insulated flask, canteen, hip flask
cup: teacup, coffee cup, espresso cup, mug; sippy cup; paper cup, plastic cup
mug: coffee mug, travel mug; tankard, stein/beer mug
glassware: glass; decanter; carafe
glass: wine glass, goblet, champagne flute/champagne glass, chalice; beer glass, pint glass; shot glass
  whisky glass/whiskey glass, highball, cocktail glass/martini glass, snifter/brandy glass
  water glass, juice glass, tumbler; coupe glass, margarita glass; stemware
utensil: kitchen utensil; cutlery
cutlery: fork, spoon, spork; knife; chopstick; salad server, cake server/cake slice
  cake fork, dessert fork, carving fork; sugar tongs; honey dipper; fish knife
spoon: teaspoon, tablespoon, dessert spoon, soup spoon; wooden spoon, serving spoon, slotted spoon, ladle/soup ladle
knife: kitchen knife, chefs knife/cooks knife, santoku, cleaver/meat cleaver; paring knife, boning knife, fillet knife
  bread knife, carving knife; steak knife, table knife, butter knife, cheese knife; pocket knife; utility knife
kitchen utensil/kitchen tool/cooking utensil/kitchen gadget: spatula/turner/fish slice/egg flipper/pancake turner, tongs/kitchen tongs
  ladle, scoop, skimmer; whisk/balloon whisk, egg beater/beater; grater/cheese grater, zester, mandoline, spiralizer
  peeler/potato peeler/vegetable peeler, corer
  colander/pasta strainer, strainer, sieve/strainer/sifter/flour sieve, salad spinner; funnel
  cutting board/chopping board/chopping block/carving board, butcher block
  can opener/tin opener, bottle opener/beer opener/cap lifter, corkscrew/wine opener, jar opener
  garlic press/garlic crusher; masher/potato masher, ricer; mortar and pestle/pestle and mortar, spice grinder
  nutcracker; measuring cup/measuring jug, measuring spoon; kitchen scale/food scale/baking scale/cooking scale
  kitchen timer/egg timer; meat thermometer/food thermometer; meat tenderizer/meat mallet; baster
  skewer, toothpick/cocktail stick; pizza cutter/pizza wheel, pizza peel; ice cream scoop
  citrus press/lemon squeezer/citrus juicer; knife sharpener, whetstone/sharpening stone, honing steel
  tea strainer, tea infuser; egg slicer, cheese slicer; kitchen torch/brulee torch/culinary torch
  ice cube tray/ice tray; rolling pin; knife; spoon; pepper mill; melon baller, cherry pitter, apple slicer; food mill
  egg separator, egg ring; spaghetti server/pasta server; mezzaluna/herb chopper
  kitchen scissors/kitchen shears/poultry shears; burger press, tortilla press; oil dispenser, oil sprayer; sushi mat
  cheesecloth; bag clip/chip clip; pestle; cutlery tray, utensil holder
barware: cocktail shaker/shaker, jigger, muddler; ice bucket; corkscrew; bottle stopper/wine stopper, cork; decanter
  wine aerator, pourer; bar spoon, swizzle stick/stirrer; whisky stones; beer tap, growler, demijohn/carboy; soda siphon
food storage: food container/tupperware/food storage container/plastic container, lunch box/lunch pail, bento box
  jar, canister, tea caddy; bread box/bread bin; cookie jar, biscuit tin/cookie tin
  plastic wrap/cling film/saran wrap/cling wrap/food wrap, foil/aluminum foil/aluminium foil/tin foil/kitchen foil
  parchment paper/baking paper, wax paper/greaseproof paper; freezer bag, sandwich bag, ziploc/zip bag
kitchen linen: dish towel/tea towel/kitchen towel/drying cloth, dishcloth/dish rag
  oven mitt/oven glove/oven mitten, pot holder; apron/pinny
container/receptacle: box, crate, carton, case; basket; bag; bottle, jar, vial, pitcher; can/tin/tin can, canister
  bucket/pail, tub, basin; barrel/cask, keg, tank; trash can; pot; bowl; cup; vase; food container; chest
  jerry can/gas can/petrol can/fuel can; dispenser; envelope; tube; trough; thermos; cooler; urn, amphora, crock; tray
  pouch; flagon; drum barrel/oil drum; vat; wrapper, packet/sachet; dumpster; planter; caddy; suitcase; piggy bank; safe
  watering can; shipping container
box: cardboard box, moving box, shoe box, package/parcel; storage box/storage bin/storage tub; toolbox; lunch box
  jewelry box; hat box; gift box; mailbox; matchbox; pill box; cash box, lockbox; toy box
  cigar box, trinket box, keepsake box; tackle box; sewing kit; bread box; tissue box; archive box/bankers box
  music box; pizza box, egg carton/egg box; milk crate
basket: laundry basket; picnic basket/picnic hamper; bread basket; wicker basket, storage basket; hanging basket
bottle: water bottle; wine bottle, beer bottle; spray bottle; baby bottle; hot water bottle; perfume bottle
  squeeze bottle; pill bottle; hip flask; carafe
jar: mason jar/canning jar/kilner jar, jam jar; spice jar; cookie jar
storage: storage furniture; storage box; storage basket; organizer/organiser, caddy, drawer divider; vacuum storage bag
  closet organizer, shoe organizer, hanging organizer; under bed storage; pegboard, wall rack; garment bag; crate
can: soda can, beer can; aerosol/spray can; oil can; paint can/paint tin; biscuit tin; jerry can
packaging/packing supply: bubble wrap, packing paper, packing peanuts, stretch wrap/shrink wrap; cardboard box
  packing tape; mailer
`;
