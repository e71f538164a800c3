export const GARDEN = `
gardening/garden supply/garden equipment: garden tool/gardening tool/yard tool
  flower pot/plant pot, planter/plant box/flower box, window box, raised bed
  greenhouse/glasshouse/hothouse, cold frame, polytunnel; trellis, plant support, stake; seed, flower bulb, seedling
  soil/potting soil/potting mix, compost, mulch, peat; fertilizer/fertiliser/plant food, manure; weed killer/herbicide
  rain barrel/water butt; compost bin; scarecrow; hay, hay bale; netting; gardening glove, kneeler
  seed tray, propagator; grow bag, grow tent; plant label, plant saucer; garden edging/lawn edging
  landscape fabric/weed membrane; drip irrigation/irrigation, water timer; wormery/worm farm; potting bench
  artificial grass/astroturf; stepping stone; hanging basket
garden tool: lawn mower/mower/grass cutter/grass mower
  string trimmer/strimmer/weed whacker/weed eater/grass trimmer/line trimmer/whipper snipper/weed wacker/weed trimmer, brush cutter, edger
  hedge trimmer/hedge cutter, hedge shears/garden shears/hedge clippers
  pruner/secateurs/pruning shears/garden clippers/garden scissors, lopper, pruning saw; chainsaw; axe
  shovel, spade/garden spade, trowel; rake/garden rake, hoe, garden fork, pitchfork; pickaxe/pickax, mattock
  scythe, sickle; dibber, weeder; leaf blower/blower/garden blower, snow blower/snow thrower
  tiller/rotavator/rototiller/cultivator, scarifier/dethatcher, aerator
  hose/garden hose/hosepipe/water hose, hose reel, nozzle/spray nozzle; sprinkler/lawn sprinkler, watering can, sprayer
  wheelbarrow/barrow, garden cart; wood chipper/chipper/garden shredder, log splitter; spreader; post hole digger
lawn mower: riding mower/ride on mower/lawn tractor, robot mower/robotic mower, push mower
shovel: snow shovel
garden furniture: lawn chair; deck chair; adirondack chair; sun lounger/lounger/sunbed, chaise longue; garden bench
  patio table; picnic table; patio set, bistro set; hammock, porch swing/swing seat
  parasol/patio umbrella/garden umbrella/sun umbrella/garden parasol, shade sail; deck box/garden storage box
  outdoor sofa/patio sofa/garden sofa, conversation set; fire table; umbrella base/parasol base; gazebo
outdoor cooking: barbecue/bbq/barbeque/grill/outdoor grill/bbq grill, smoker, pizza oven
  fire pit/fire bowl, chiminea, brazier, campfire/bonfire; camping stove; rotisserie; tiki torch/garden torch
barbecue: gas grill, charcoal grill, kettle grill, kamado, hibachi
outdoor structure/outbuilding: shed/garden shed/tool shed, barn, summer house, cabin/hut
  gazebo/pavilion, pergola, arbor/arbour, marquee; greenhouse; carport; fence/fencing, fence post, gate, hedge; decking
  flagpole; pond; playhouse/wendy house, tree house; birdhouse/bird box/nest box, bird feeder/bird table, birdbath
  beehive/hive; nest; windmill, wind turbine; arch/garden arch; log store/wood store/woodshed, bike shed, bin store
  privacy screen; stable, silo; jetty/pier; igloo; outhouse
pool/swimming pool: paddling pool/kiddie pool/wading pool/inflatable pool; hot tub/jacuzzi/whirlpool bath/spa, sauna
plant: houseplant/indoor plant/potted plant/pot plant; flower/blossom; tree; shrub/bush, hedge; herb
  grass/turf, moss, clover, weed; vine/climber, ivy, wisteria, clematis, grapevine; bamboo, reeds; seaweed/kelp, algae
  seedling, sapling; leaf, branch, twig, pine cone
houseplant: cactus, succulent, aloe/aloe vera; fern, palm, yucca; monstera/swiss cheese plant, pothos, philodendron
  ficus, rubber plant, fiddle leaf fig; snake plant/sansevieria, spider plant, peace lily; orchid; bonsai; poinsettia
flower: rose, peony, carnation, camellia; tulip, daffodil/narcissus, crocus, hyacinth, snowdrop
  lily, iris, orchid, lotus; daisy, sunflower, dandelion, marigold, chrysanthemum, dahlia
  geranium, petunia, begonia, pansy, violet; poppy, hibiscus; lavender, jasmine; bluebell, buttercup, primrose, foxglove
  freesia, gladiolus, amaryllis, gardenia; aster, zinnia; thistle, nettle; wildflower; bouquet
shrub: hydrangea, rhododendron, azalea, lilac; boxwood, holly, heather, juniper
tree: oak tree, maple tree, birch tree, beech tree, willow; pine tree, fir, spruce, conifer; palm tree; magnolia
  christmas tree; fruit tree, apple tree, cherry tree, lemon tree, olive tree
animal/creature/wildlife: pet; mammal; bird; fish; reptile; amphibian; insect/bug; sea animal/sea creature/marine animal
  farm animal/livestock
pet: dog, puppy; cat/kitty, kitten; rabbit/bunny, hare; hamster, guinea pig, gerbil, chinchilla; ferret; goldfish
  parrot; tortoise
dog: poodle, labrador, retriever, spaniel, beagle; terrier, bulldog, pug, chihuahua, dachshund
  collie, husky, german shepherd, dalmatian; puppy
farm animal: cow/cattle, bull, calf, ox; horse, pony, foal, donkey, mule; sheep, lamb, goat; pig/hog, piglet, boar
  llama, alpaca; chicken/hen, rooster/cockerel, chick
mammal: dog; cat; rabbit; cow; horse; sheep; goat; pig; rodent
  lion, tiger, leopard, cheetah, panther, cougar/mountain lion; bear, polar bear, panda, koala; wolf, fox, coyote, hyena
  deer, moose, elk, reindeer/caribou; antelope, gazelle; bison/buffalo, yak
  monkey, ape, gorilla, chimpanzee/chimp, orangutan; elephant, rhinoceros/rhino, hippopotamus/hippo
  giraffe, zebra, camel; kangaroo, wallaby; raccoon, skunk, badger, possum/opossum; otter, weasel, meerkat
  hedgehog, porcupine; sloth, anteater, armadillo; fruit bat/bat; whale; seal
rodent: house mouse/mouse, rat, mole; squirrel, chipmunk; beaver, groundhog; hamster; guinea pig
bird: parrot, parakeet/budgie/budgerigar, cockatoo, macaw, toucan; canary, finch, sparrow, robin, hummingbird
  pigeon, dove; eagle, hawk, falcon, vulture, owl; crow, raven, magpie, blackbird; duck, duckling, goose, swan
  seagull/gull, pelican, puffin, penguin; flamingo, heron, stork; ostrich, emu; peacock, pheasant, quail, turkey
  chicken; rooster; chick; woodpecker
fish: goldfish, koi, carp, guppy; shark, stingray, swordfish; eel, catfish; salmon; trout; tuna; cod; seahorse
  pufferfish/blowfish, clownfish
reptile: snake, python, cobra, rattlesnake; lizard, gecko, iguana, chameleon; turtle, tortoise; crocodile, alligator
  dinosaur, dragon
amphibian: frog, toad, tadpole; newt, salamander
insect: bee, bumblebee, wasp, hornet; butterfly, moth, caterpillar; beetle, ladybug/ladybird, cockroach/roach
  ant, termite; fly, mosquito, dragonfly; grasshopper, locust, praying mantis/mantis; spider, tarantula, scorpion
  flea, tick; worm, centipede; snail, slug
sea animal: fish; whale, dolphin, orca; seal, sea lion, walrus, manatee; octopus; squid; jellyfish
  starfish, sea urchin, coral; shellfish
pool supply: pool cover, pool pump, pool filter, pool skimmer, pool vacuum/pool cleaner; pool float; chlorine
`;
