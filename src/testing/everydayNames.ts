// What someone types, and the items that it should list. Model-labelled, without sight of the lexicon.

const pairsOf = (text: string): [typed: string, item: string][] =>
  text
    .trim()
    .split(/; |\n/)
    .flatMap((entry) => {
      const [typed = '', items = ''] = entry.split(': ');
      return items.split(', ').map((item): [string, string] => [typed, item]);
    });

export const OTHER_NAMES = pairsOf(`
settee: Grey corner sofa; couch: IKEA Ektorp sofa; telly: Samsung 55" TV; television: Bedroom TV; clicker: TV remote
bookshelf: Billy bookcase; pouffe: Leather ottoman; footrest: Velvet footstool; carpet: Persian rug
drapes: Blackout curtains; nightstand: Oak bedside table; chest of drawers: Malm dresser; closet: Pax wardrobe
armoire: Pine wardrobe; credenza: Teak sideboard; end table: Round side table; standard lamp: Brass floor lamp
throw pillow: Mustard cushion; comforter: King size duvet; pillowslip: Silk pillowcase; crib: Baby cot
pushchair: Bugaboo stroller; buggy: Old pram; pacifier: Spare dummies; diapers: Nappies size 4
moses basket: Wicker bassinet; onesie: Blue babygrow; stuffed animal: Rabbit soft toy
jigsaw puzzle: Ravensburger puzzle; kiddie pool: Paddling pool; fridge: Bosch refrigerator; stove: Gas cooker
cooktop: Induction hob; range hood: Extractor hood; deep freeze: Chest freezer; skillet: Tefal frying pan
crockpot: Slow cooker; stick blender: Braun hand blender; immersion blender: Hand blender
coffee maker: Nespresso coffee machine; cafetiere: Bodum French press; tin opener: Can opener
cutting board: Bamboo chopping board; cookie sheet: Baking tray; cake pan: Round cake tin; silverware: Cutlery set
flatware: Silver cutlery; dishes: Denby crockery; strainer: Fine sieve; dish towel: Linen tea towels
oven mitts: Oven gloves; plastic wrap: Cling film; tin foil: Aluminium foil; parchment paper: Baking paper
thermos: Stanley flask; pitcher: Glass water jug; dutch oven: Le Creuset casserole dish
tupperware: Food storage containers; trash can: Kitchen bin; garbage bags: Bin liners; serviettes: Cloth napkins
pepper grinder: Peugeot pepper mill; toastie maker: Sandwich toaster; fish slice: Silicone spatula
weighing scales: Kitchen scale; dish soap: Washing-up liquid; paper towels: Kitchen roll; soda maker: SodaStream
lunch pail: Lunch box; teakettle: Electric kettle; hoover: Dyson V11 vacuum; roomba: Robot vacuum
washer: Miele washing machine; clothes dryer: Tumble dryer; clothes horse: Drying rack
clothespins: Wooden clothes pegs; hamper: Laundry basket; washing powder: Laundry detergent; pail: Mop bucket
aircon: Portable air conditioner; space heater: Fan heater; smoke detector: Nest smoke alarm
co detector: Carbon monoxide alarm; faucet: Mixer tap; water heater: Combi boiler; blow dryer: Hair dryer
flat iron: GHD hair straighteners; curling iron: Curling tongs; shaver: Electric razor; washcloth: Face flannels
band aids: Plasters; q-tips: Cotton buds; loo roll: Toilet paper; acetaminophen: Paracetamol 500 mg
cologne: Dior aftershave; fragrance: Chanel perfume; sunblock: Sun cream SPF 50; nail varnish: Red nail polish
toiletry bag: Leather wash bag; bathrobe: Towelling dressing gown; specs: Reading glasses
eyeglasses: Spare spectacles; shades: Ray-Ban sunglasses; cane: Walking stick; walker: Zimmer frame
kleenex: Box of tissues; chapstick: Lip balm; sneakers: Nike trainers; wellies: Hunter rain boots
sweater: Wool jumper; pants: Grey trousers; vest: Tweed waistcoat; pjs: Flannel pyjamas; bathing suit: Black swimsuit
tux: Dinner jacket; mac: Yellow raincoat; sweatpants: Grey joggers; pantyhose: Black tights; suspenders: Red braces
beanie: Woolly hat; purse: Mulberry handbag; rucksack: Osprey backpack; fanny pack: Bum bag; holdall: Gym duffel bag
luggage: Samsonite suitcase; brolly: Golf umbrella; billfold: Leather wallet; wristwatch: Seiko watch
wedding band: Gold wedding ring; necktie: Silk tie; cell phone: Old mobile phone; smartphone: iPhone 15
notebook computer: Dell laptop; laptop: MacBook Air; tablet: iPad mini; pc: Gaming desktop; screen: Dell 27" monitor
ereader: Kindle Paperwhite; earbuds: AirPods Pro; headset: Sony headphones; thumb drive: USB stick 64 GB
hdd: External hard drive; memory card: SanDisk SD card; portable charger: Anker power bank
power strip: 4-way extension lead; power cord: Kettle lead; ps4: PlayStation 4; gamepad: Xbox controller
record player: Rega turntable; mic: Rode microphone; amp: Fender amplifier; loudspeaker: KEF speakers
video camera: Sony camcorder; cctv: Security camera; gps: TomTom sat nav; beamer: Epson projector
fitness tracker: Fitbit Charge; smartwatch: Apple Watch; two-way radio: Walkie-talkies; quadcopter: DJI drone
wrench: Adjustable spanner; hex key: Allen keys; flashlight: Maglite torch; headlamp: Petzl head torch
measuring tape: Stanley tape measure; box cutter: Stanley knife; bubble level: Spirit level; vise: Bench vice
pry bar: Crowbar; locking pliers: Mole grips; skill saw: Makita circular saw; chop saw: Mitre saw; dremel: Rotary tool
jet wash: Karcher pressure washer; power washer: Pressure washer; shop vac: Wet and dry vacuum; zip ties: Cable ties
rawlplugs: Wall plugs; gaffer tape: Duct tape; safety goggles: Safety glasses; jumper cables: Jump leads
tire pump: Tyre inflator; gas can: Jerry can; cargo box: Thule roof box; steps: Aluminium stepladder
adhesive: Wood glue; tarp: Blue tarpaulin; volt meter: Fluke multimeter; tool chest: Red toolbox
weed whacker: Ryobi strimmer; mower: Honda lawnmower; pruners: Felco secateurs; hosepipe: Garden hose
grill: Weber barbecue; patio umbrella: Green parasol; planter: Terracotta plant pot; hedge cutter: Hedge trimmer
shovel: Garden spade; jacuzzi: Inflatable hot tub; sunbed: Sun lounger; bicycle: Trek road bike
motorcycle: Vespa motorbike; soccer ball: Adidas football; ping pong paddle: Table tennis bat
racquet: Wilson tennis racket; sled: Wooden sledge; air mattress: Double airbed; cool box: Yeti cooler
life vest: Kids life jacket; fishing pole: Fishing rod; jump rope: Skipping rope; running machine: Treadmill
stationary bike: Exercise bike; rower: Concept2 rowing machine; hand weights: Dumbbells 5 kg; exercise mat: Yoga mat
fiddle: Violin; uke: Ukulele; mouth organ: Harmonica; checkers: Draughts set; sellotape: Scotch tape
thumbtacks: Drawing pins; post-its: Sticky notes; biro: Ballpoint pens; rubber: Erasers; file cabinet: Filing cabinet
desk chair: Office chair; drivers license: Driving licence; string lights: Fairy lights
xmas tree: Artificial Christmas tree; gift wrap: Wrapping paper; photo frame: Silver picture frame
ornaments: Glass baubles; lightbulb: LED bulbs; fish tank: Aquarium; leash: Dog lead; doghouse: Kennel
litter box: Cat litter tray; pet carrier: Cat carrier; strongbox: Fire safe
`);

export const KINDS = pairsOf(`
furniture: Oak dining table, Chesterfield, Bunk bed, Bar stools, Rocking chair, TV stand, Futon
seating: Bean bag, Recliner
lighting: Anglepoise lamp, Chandelier, Wall sconce
bedding: Fitted sheet, Goose down duvet, Mattress topper, Patchwork quilt
linen: Tablecloth, Bath towels
decor: Blue vase, Scented candles, Wall mirror
art: Oil painting, Bronze sculpture, Hockney print, Watercolour of Whitby
appliance: Dishwasher, Ninja air fryer, Dehumidifier, Toaster, Bread maker, Microwave
white goods: Fridge freezer, Washer dryer
cookware: Wok, Stockpot, Copper saucepan, Griddle pan
bakeware: Muffin tin, Loaf pan, Pie dish
utensil: Ladle, Balloon whisk, Potato masher, Garlic press, Tongs
tableware: Dinner plates, Cereal bowls, Gravy boat
glassware: Champagne flutes, Whisky tumblers, Crystal decanter
cutlery: Teaspoons, Steak knives, Cake forks
knife: Meat cleaver, Santoku
food: Basmati rice, Tinned tomatoes, Spaghetti, Peanut butter
spice: Smoked paprika, Cumin, Cinnamon sticks
alcohol: Lagavulin whisky, Rioja 2018, Gin
drink: Orange juice, Earl Grey tea
condiment: Ketchup, Dijon mustard
electronics: Soundbar, Wifi router, Blu-ray player, Nintendo Switch
computer: ThinkPad X1, iMac, Chromebook, Raspberry Pi 4
console: Xbox Series X, Wii, Steam Deck
camera: GoPro Hero 11, Canon DSLR, Polaroid
audio: Subwoofer, AV receiver, CD player
peripheral: Logitech mouse, Webcam, Mechanical keyboard
cable: HDMI lead, Extension cord
networking: Cable modem, Ethernet switch
storage: Plastic crates, Shelving unit
tool: Claw hammer, Chisel set, Hacksaw, Needle-nose pliers, Block plane, Soldering iron
power tool: Angle grinder, Orbital sander, DeWalt impact driver, Nail gun, Heat gun
garden tool: Leaf rake, Dutch hoe, Hand trowel, Loppers, Leaf blower
fastener: Wood screws, M8 bolts, Rivets
garden furniture: Deck chair, Hammock, Picnic table
safety equipment: Fire extinguisher, Hard hat, Ear defenders, Dust masks
cleaning supplies: Bleach, Sponges, Feather duster, Broom
decorating: Paint roller, Masking tape, Wallpaper paste
plumbing: Plunger, Pipe cutter
vehicle: Ford Transit van, Moped, Caravan
boat: Kayak, Canoe, Dinghy
instrument: Cello, Alto saxophone, Yamaha digital piano, Banjo, Drum kit, Trumpet
guitar: Fender Stratocaster, Gibson Les Paul
sports equipment: Cricket bat, Golf clubs, Hockey stick, Snowboard, Basketball
gym equipment: Kettlebell 16 kg, Resistance bands, Pull-up bar, Cross trainer
camping gear: Two-man tent, Sleeping bag, Camping stove
toy: Lego castle, Barbie, Teddy bear, Train set, Rubik's cube
game: Monopoly, Scrabble, Chess set, Dominoes, Catan
book: Oxford dictionary, World atlas, Family Bible, Ottolenghi cookbook
clothes: Denim jeans, Cashmere cardigan, Summer dress, Hoodie, Pleated skirt
outerwear: Parka, Barbour jacket, Trench coat
underwear: Boxer shorts, Sports bra
footwear: Birkenstock sandals, Slippers, Walking boots
shoes: Brown brogues, Loafers, Stilettos
hat: Fedora, Baseball cap, Beret
accessories: Leather belt, Silk scarf
bag: Briefcase, Canvas tote, Satchel
jewellery: Pearl necklace, Diamond earrings, Cameo brooch, Silver bangle
jewelry: Gold locket, Cufflinks
toiletries: Shampoo, Toothpaste, Deodorant
makeup: Mascara, Lipstick, Eyeshadow palette
medicine: Ibuprofen, Cough syrup, Antihistamines, Ventolin inhaler
medical: Blood pressure monitor, Crutches, Thermometer
documents: Passport, Birth certificate, House deeds, Will, Insurance policy
stationery: Stapler, Envelopes, Highlighters, Hole punch
craft: Knitting needles, Sewing machine, Yarn
baby gear: High chair, Playpen, Bottle steriliser
pet supplies: Scratching post, Dog bed, Hamster cage
plant: Monstera, Orchid, Cactus
christmas decorations: Tinsel, Advent calendar, Nativity set
heating: Oil-filled radiator, Wood burner
collectibles: Stamp album, Pokemon cards, Gold sovereign coin
optics: Binoculars, Telescope
`);
