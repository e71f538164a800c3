export const BATHROOM = `
fixture/plumbing fixture/bathroom fixture: toilet/loo/lavatory/wc/toilet bowl, bidet, urinal, commode; toilet seat
  sink/washbasin/basin, bathroom vanity/vanity unit/vanity; bathtub/bath/tub, shower, hot tub
  faucet/tap/mixer tap/water tap, spigot; shower head, shower hose; shower screen/shower door, shower enclosure; drain
  kitchen sink, utility sink/laundry sink; shower tray/shower pan/shower base; shower valve, tub spout
  toilet tank/cistern; pot filler; shower rod/shower rail
bathroom accessory: towel rack/towel rail/towel bar, towel ring, towel warmer/heated towel rail
  soap dish, soap dispenser; toilet brush, plunger; toilet paper holder/toilet roll holder; toothbrush holder
  shower caddy; shower curtain; bath mat; bathroom scale/weight scale/body scale; grab bar/grab rail
  bath plug/drain stopper; bath caddy/bath tray, bath pillow; shower seat/shower chair/shower stool
  robe hook, towel hook; shaving mirror; tissue box; rubber duck
scale/weighing scale: bathroom scale, kitchen scale, luggage scale, postal scale
towel: bath towel, hand towel, beach towel, bath sheet; washcloth/face cloth/flannel/face towel/wash rag/face flannel
  dish towel
toiletry/personal care/hygiene/hygiene product/grooming: soap, body wash/shower gel, bubble bath, bath bomb, bath salts
  hair care; dental care/oral care; skin care; shaving; deodorant/antiperspirant/deo, body spray; cosmetics
  perfume/fragrance/scent/eau de parfum/eau de toilette/parfum, cologne, aftershave
  hand sanitizer/hand sanitiser/hand gel
  toilet paper/toilet roll/loo roll/bath tissue/toilet tissue/loo paper/bog roll/tp, tissue/kleenex/facial tissue/paper tissue/paper handkerchief, wet wipe/wipe
  cotton swab/cotton bud/q tip, cotton ball/cotton wool, cotton pad; loofah/luffa, sponge, pumice/pumice stone
  tampon, sanitary pad/sanitary towel/sanitary napkin/period pad/maxi pad, panty liner, menstrual cup; condom
  talc/talcum powder/baby powder
  nail clipper/nail cutter/nail trimmer, nail file/emery board, nail scissors, manicure set; tweezers; nail brush
  foot spa, foot file; face roller, facial steamer; wax strip, hair remover; nose trimmer; tongue scraper
  contact lens solution; back scratcher; compact mirror; shower cap; incontinence pad
soap: bar soap, hand soap/hand wash, liquid soap; dish soap
hair care: shampoo, conditioner, dry shampoo; hairspray, hair gel, hair wax/pomade; hair dye/hair color/hair colour
  hairbrush, comb; hair dryer/blow dryer/hair drier/hair blower; hair clipper/clippers/hair trimmer/hair cutter
  hair straightener/straightener/flat iron/straightening iron/hair iron, curling iron/curling tongs/curling wand, hair roller/curler
dental care: toothbrush, electric toothbrush; toothpaste, mouthwash; dental floss/floss, water flosser/waterpik
  denture/false teeth, retainer, mouth guard/gum shield
toothbrush: electric toothbrush
shaving: razor, shaver/electric razor/electric shaver/shaving machine, beard trimmer/trimmer, epilator; razor blade
  shaving cream/shaving foam/shaving gel, shaving brush, beard oil
skin care: moisturizer/moisturiser, lotion/body lotion, face cream, hand cream, serum
  cleanser/face wash, face mask, exfoliator; sunscreen/sun cream/sunblock/suntan lotion/sun lotion, after sun
  lip balm/chapstick/lip salve, petroleum jelly/vaseline; eye cream, night cream, foot cream, body butter
  body oil, massage oil, baby oil; body scrub; micellar water, facial toner; self tanner/fake tan
cosmetics/cosmetic/makeup/beauty product: lipstick, lip gloss, lip liner; mascara, eyeliner, eyeshadow/eyeshadow palette, eyebrow pencil
  foundation, concealer, face powder, blush/blusher/rouge, bronzer; nail polish/nail varnish, nail polish remover
  makeup brush, powder puff; eyelash curler, false eyelashes; makeup remover
brush: hairbrush; toothbrush; paintbrush; scrub brush/scrubbing brush, dish brush, wire brush; toilet brush
  makeup brush
medical supply/medical equipment/medical device/medical/healthcare: medicine/medication/drug/meds/pharmaceutical/medicament
  first aid; mobility aid; thermometer
  blood pressure monitor/blood pressure cuff/blood pressure machine/bp monitor/sphygmomanometer, pulse oximeter/oximeter, glucose meter/glucometer, stethoscope
  syringe, hypodermic needle/needle, epipen/auto injector; inhaler, nebulizer/nebuliser, cpap, oxygen mask; hearing aid
  heating pad/heat pad, hot water bottle, ice pack/cold pack; pill box/pill organizer; surgical mask/face mask; earplug
  massager, massage gun, tens machine; test kit, pregnancy test, covid test; scalpel, forceps; dropper/pipette
  stretcher/gurney; defibrillator/aed, oxygen concentrator, oxygen tank; catheter, iv drip, bedpan
  plaster cast, neck brace, back brace, wrist brace; prosthesis/prosthetic, pacemaker; otoscope, peak flow meter
  test strip, lancet; tongue depressor; x ray; neti pot; orthotic; compression sock; disposable glove; hospital bed
first aid: first aid kit/first aid box/medical kit/medkit/first aid bag
  band aid/plaster/sticking plaster/adhesive bandage/elastoplast, bandage, gauze
  antiseptic, rubbing alcohol/surgical spirit, hydrogen peroxide, iodine; sling, splint, brace, knee brace/knee support
  medical tape/surgical tape, wound dressing; tourniquet; emergency blanket/space blanket/foil blanket; burn gel
  saline, eye wash
medicine: painkiller/pain reliever/pain relief/analgesic/pain medicine/pain medication/pain pill
  antibiotic, penicillin, amoxicillin; pill/tablet, capsule
  antihistamine/allergy medicine/allergy tablet/hay fever tablet
  cough syrup/cough medicine, cough drop/lozenge/throat lozenge/cough sweet, decongestant; antacid, laxative
  eye drops, ear drops, nasal spray/nose spray; ointment/salve, hydrocortisone; insulin; sleeping pill; supplement
  inhaler; epipen; cold medicine/flu medicine; antidepressant, statin, contraceptive; suppository; nicotine patch
  vapor rub/vapour rub; diaper cream/nappy cream
painkiller: ibuprofen/advil/nurofen, paracetamol/acetaminophen/tylenol/panadol, aspirin, naproxen/aleve, codeine
antihistamine: cetirizine/zyrtec, loratadine/claritin, benadryl
vitamin: vitamin a; vitamin b; vitamin c; vitamin d; vitamin e
supplement: vitamin, multivitamin; fish oil/omega 3, probiotic, melatonin; protein powder/whey, creatine
mobility aid: wheelchair, mobility scooter
  cane/walking stick/walking cane, crutch, walker/walking frame/zimmer frame, rollator; stairlift
lab equipment: test tube, petri dish, lab flask, beaker; bunsen burner; microscope; centrifuge
cleaning supply/cleaning/cleaning equipment/cleaning tool: vacuum cleaner/vacuum/hoover/vac/vacuum machine, carpet sweeper
  cleaning product/cleaner; mop/floor mop, broom/sweeping brush/besom, dustpan
  steam cleaner, steam mop, carpet cleaner/carpet shampooer; duster/feather duster; squeegee
  sponge, scourer/scouring pad, steel wool/wire wool, scrub brush
  cleaning cloth/rag/dust cloth, microfiber cloth/microfibre cloth, chamois; paper towel/kitchen roll/kitchen paper
  trash bag/garbage bag/bin bag/bin liner/rubbish bag/refuse sack/refuse bag; bucket; rubber glove
  vacuum bag/hoover bag/dust bag; pressure washer; toilet brush; floor polisher, window vac; mop head; magic eraser
  dish brush; dishcloth; spray bottle; lint roller; plunger; ultrasonic cleaner
vacuum cleaner: robot vacuum/robotic vacuum/robovac/roomba/robot hoover/robot vacuum cleaner
  stick vacuum, upright vacuum, handheld vacuum/dustbuster; shop vac/wet dry vac/wet and dry vacuum; dyson
  cordless vacuum, canister vacuum/cylinder vacuum
cleaning product: detergent; bleach/chlorine bleach/clorox, disinfectant
  glass cleaner/window cleaner/windex, oven cleaner, toilet cleaner, floor cleaner
  descaler/limescale remover, drain cleaner; polish, furniture polish; air freshener/room spray; stain remover
  all purpose cleaner/surface cleaner, bathroom cleaner, degreaser; mold remover/mould remover
  silver polish, metal polish; deodorizer/deodoriser; washing soda/soda crystals, borax
detergent: laundry detergent
  dish soap/washing up liquid/dishwashing liquid/dish detergent, dishwasher tablet/dishwasher pod, rinse aid
trash can/garbage can/bin/rubbish bin/dustbin/waste bin/trash bin/garbage bin/waste can/litter bin/kitchen bin/rubbish can/trash basket: wastebasket/wastepaper basket/waste paper bin, pedal bin
  recycling bin/recycle bin, wheelie bin, compost bin/composter/compost heap, dumpster/skip
pest control: mousetrap, rat trap, trap; fly swatter, flypaper, bug zapper; mosquito net
  insect repellent/bug spray/mosquito repellent, insecticide/pesticide, rat poison
baby gear/baby equipment/baby supply: stroller/pushchair/pram/buggy/baby carriage/baby buggy/perambulator
  car seat/child seat/baby seat/child car seat, booster seat; baby carrier/baby sling
  playpen/play yard, travel cot/travel crib/pack n play; baby gate/stair gate/safety gate; baby monitor
  baby bouncer/bouncer, baby swing, baby walker; diaper/nappy/pampers, baby wipe; diaper bag/changing bag/nappy bag
  changing mat/changing pad; diaper pail/nappy bin; pacifier/dummy/soother/binky/paci, teether/teething ring, rattle
  potty; baby bath; baby bottle/feeding bottle, sippy cup; bottle warmer, sterilizer/steriliser, breast pump
  baby formula/infant formula, baby food; bib, burp cloth/muslin; nursing pillow; nursery furniture; baby clothes
  crib mobile/cot mobile/baby mobile; play mat; sleep sack/baby sleeping bag; bed rail/bed guard
  white noise machine/sound machine; baby gym/activity gym; footmuff; bottle brush; nasal aspirator
  outlet cover/socket cover
nursery furniture: crib; bassinet; cradle; changing table; high chair
pet supply/pet accessory: leash/dog lead/dog leash/pet lead, collar/dog collar, harness, muzzle; pet food
  pet bed, dog bed, cat bed; dog bowl, cat bowl, pet feeder
  kennel/dog house/dog kennel, dog crate, pet carrier/cat carrier
  cage, birdcage, rabbit hutch, chicken coop/hen house/coop; litter box/litter tray, cat litter/kitty litter
  scratching post/cat scratcher, cat tree/cat tower; cat flap/pet door/dog door
  aquarium/fish tank/fish aquarium, fishbowl, terrarium/vivarium; dog toy, chew toy, cat toy; hamster wheel
  poop bag/poo bag; flea treatment; dog coat; flea collar; pet brush; dog whistle; puppy pad
  aquarium filter, aquarium heater; bird perch; dog ramp; pet gate; litter scoop/pooper scooper
pet food: dog food, cat food, kibble, dog treat/dog biscuit; birdseed/bird food, fish food; catnip
sink: kitchen sink; pedestal sink, vessel sink; farmhouse sink/belfast sink/butler sink
bathtub: clawfoot tub/roll top bath, freestanding bath/freestanding tub, soaking tub
`;
