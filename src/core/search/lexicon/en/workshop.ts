export const WORKSHOP = `
equipment/gear: tool; sports equipment; camping gear; safety equipment; photo equipment; audio equipment
tool: hand tool; power tool; garden tool; measuring tool/measuring instrument; painting tool; cutting tool; ladder
  toolbox/tool chest/tool case/tool caddy, tool kit/tool set, tool bag, tool belt
  workbench/work table, sawhorse/trestle; jack; anvil
  soldering iron/soldering station/solder iron/soldering gun, welder/welding machine, welding torch
  blowtorch/blowlamp/propane torch/gas torch/butane torch
  hand truck/sack truck/dolly/sack barrow/hand trolley, cart/trolley, wheelbarrow; winch, hoist, pulley; pump
  stud finder/stud detector
hand tool: hammer, mallet; screwdriver, nut driver; wrench/spanner; pliers/plier, pincers; saw
  chisel, gouge, awl/bradawl, center punch/centre punch; hand plane/plane, spokeshave; file, rasp
  clamp, vise/vice/bench vise/bench vice; crowbar/pry bar/wrecking bar/jemmy, nail puller; axe
  scraper, putty knife/filling knife, trowel; staple gun, rivet gun/riveter
  caulking gun/caulk gun/sealant gun, grease gun; multitool/leatherman; utility knife; hand drill; tap and die
  wire brush; plunger; ice pick; hole saw; scriber, marking gauge, chalk line; drawknife, adze
  grout float, plastering trowel; gear puller/puller; drain snake/drain auger/plumbers snake; pipe bender
  tire lever/tyre lever, chain tool; leather punch; oil can; miter box/mitre box; tweezers
hammer: claw hammer, ball peen hammer, sledgehammer, club hammer/lump hammer; mallet, rubber mallet, gavel
screwdriver: phillips screwdriver/crosshead screwdriver, flathead screwdriver/slotted screwdriver, torx
  electric screwdriver/cordless screwdriver
wrench: adjustable wrench/crescent wrench/adjustable spanner/shifter, pipe wrench/monkey wrench
  socket wrench/ratchet, socket set, socket, torque wrench; allen key/hex key/allen wrench/hex wrench/allen tool
  lug wrench/tire iron/wheel brace; impact wrench
  combination wrench/combination spanner, ring spanner/box wrench, open end wrench; basin wrench, strap wrench
pliers: needle nose pliers/long nose pliers, locking pliers/vise grips/mole grips
  wire cutter/side cutter, wire stripper, crimper/crimping tool
cutting tool/cutter: saw; knife, blade; scissors, shears, tin snips/snips; axe/ax, hatchet, machete, splitting maul/maul
  bolt cutter; utility knife/box cutter/stanley knife/carpet knife/box knife, craft knife/x acto knife
  pocket knife/penknife/jackknife/swiss army knife/folding knife; glass cutter, tile cutter, pipe cutter; wire cutter
saw: handsaw, hacksaw, coping saw, tenon saw/back saw, bow saw, pruning saw; power saw
power saw: circular saw/skill saw, table saw, miter saw/mitre saw/chop saw, track saw/plunge saw; chainsaw, pole saw
  jigsaw, reciprocating saw/sawzall/sabre saw, band saw, scroll saw
power tool: drill, impact driver, electric screwdriver, impact wrench; power saw; sander, polisher/buffer
  angle grinder/grinder/disc grinder, bench grinder, rotary tool/dremel, oscillating tool
  wood router/plunge router/router, planer, jointer, lathe; nail gun/nailer/brad nailer; heat gun, glue gun/hot glue gun
  air compressor/compressor; paint sprayer/spray gun, airbrush
  pressure washer/power washer/jet washer/jet wash/pressure cleaner/high pressure cleaner; jackhammer/pneumatic drill
  cement mixer/concrete mixer; welder; biscuit joiner, thickness planer/thicknesser; dust extractor/dust collector
  tile saw/wet saw; plasma cutter, laser cutter/laser engraver, engraver, cnc; wallpaper steamer/wallpaper stripper
  plate compactor; soldering iron
drill: cordless drill/battery drill, power drill/electric drill, drill driver, hammer drill/combi drill, rotary hammer
  drill press/pillar drill; hand drill
sander: orbital sander, belt sander, detail sander
tool accessory: drill bit/bit, hole saw, auger, countersink; screwdriver bit; router bit
  saw blade, cutting disc, grinding wheel
  sandpaper/glasspaper/sanding paper/abrasive paper/emery paper, sanding disc, sanding block; chuck
  solder, flux, welding rod; saw chain; trimmer line/strimmer line; mower blade
measuring tool: tape measure/measuring tape/measure tape, ruler, yardstick/meter stick, folding rule, laser measure
  caliper/calliper, micrometer; spirit level/level/bubble level/carpenters level, laser level, plumb bob/plumb line
  try square/carpenters square, combination square; multimeter/multitester, voltage tester, voltmeter
  gauge, meter, dial; thermometer, barometer, hygrometer, weather station, rain gauge; scale
  feeler gauge, tire gauge/tyre gauge, pressure gauge; moisture meter; oscilloscope; measuring wheel; sextant
  anemometer; geiger counter
painting tool/decorating supply/decorating: paintbrush, paint roller/roller, paint tray; drop cloth/dust sheet; paint sprayer
  masking tape; wallpaper paste
ladder: stepladder/folding ladder, extension ladder, step stool, loft ladder/attic ladder; scaffold/scaffolding
  rope ladder
pump: air pump, bike pump/bicycle pump, foot pump, tire inflator/tyre inflator/tire pump/tyre pump; water pump, sump pump, pond pump
hardware/ironmongery: fastener/fixing; hinge, bracket; hook, coat hook, picture hook; lock, latch; key; chain; spring
  handle, knob, doorknob/door handle, drawer pull/cabinet pull; caster/castor; door knocker/knocker, doorbell
  bearing, cog/cogwheel/gear wheel; grommet/eyelet, gasket, o ring; drawer slide/drawer runner
  door closer, door chain, peephole, kick plate; hasp, cleat hook; eye bolt, turnbuckle; threaded rod, spacer, shim
  switch plate/wall plate; furniture pad/felt pad; weatherstrip/weather stripping; magnet
fastener: screw, nail, bolt, rivet; hex nut/nut, wing nut, flat washer/washers, rubber washer/tap washer
  wall plug/wall anchor/rawlplug/drywall anchor, dowel; cable tie/zip tie/tie wrap, hose clamp/jubilee clip
  bungee cord/bungee, ratchet strap/tie down, strap; velcro/hook and loop
  zipper/zip, button, snap fastener/press stud/popper, buckle, clasp; safety pin, pin; staple; paper clip
  carabiner/karabiner, shackle
lock: padlock, combination lock, bike lock/bicycle lock/u lock/d lock; door lock, deadbolt, smart lock
key: house key/door key, car key, spare key
adhesive: glue, epoxy; tape; sealant/caulk, putty, filler/spackle/polyfilla
glue: super glue/krazy glue/cyanoacrylate, wood glue, pva, glue stick
tape/adhesive tape: sticky tape/scotch tape/sellotape/cellotape/clear tape, packing tape/parcel tape, double sided tape
  duct tape/duck tape, gaffer tape, electrical tape/insulating tape, masking tape/painters tape
  ptfe tape/plumbers tape/teflon tape
cordage: rope, string/twine, paracord; wire, barbed wire
paint: wall paint/emulsion, primer/undercoat, spray paint; varnish, lacquer, wood stain/stain
  acrylic paint, oil paint, gouache
chemical: paint thinner, white spirit/mineral spirits, turpentine/turps, acetone, solvent
  lubricant/lube, grease, oil, wd 40; chlorine
building material/building supply: lumber/timber, plank/board, plywood, mdf, particle board/chipboard
  brick, cinder block/breeze block; cement, concrete, mortar, grout; drywall/plasterboard/sheetrock; insulation
  sand, gravel, pebble, stone/rock; paver/paving stone/paving slab; shingle, roof tile
  baseboard/skirting board, molding/moulding; pallet; tile; paint; pipe, tubing, valve; gutter, downspout/drainpipe
  beam, joist, rafter, batten; rebar; sheet metal; veneer; wire mesh/chicken wire; siding/cladding; asphalt/tarmac
  boulder; glass pane/pane; pipe fitting, duct; column/pillar, pole/post
house part: door, gate; window, skylight; stairs/staircase, railing/handrail, banister; roof, chimney
  countertop/worktop/counter; backsplash/splashback; garage door, garage door opener; mailbox/letterbox/postbox
  house number; vent/air vent; ramp; elevator; front door, screen door, sliding door/patio door, barn door, french door
  balcony; fire escape; septic tank, water tank, oil tank; water meter, gas meter, electricity meter/smart meter
  fire sprinkler; lightning rod; hydrant/fire hydrant
heating and cooling/hvac/climate control: heating
  air conditioner/ac/aircon/air conditioning/ac unit/air conditioning unit, evaporative cooler/swamp cooler, fan
  thermostat; dehumidifier; humidifier; air purifier
heating: heater, radiator
  boiler, furnace, heat pump, water heater/hot water tank/hot water heater/immersion heater/geyser/hot water cylinder
  fireplace/hearth, wood stove/wood burner/log burner/wood burning stove/wood heater, pellet stove
boiler: combi boiler, gas boiler, oil boiler
heater: space heater/portable heater, fan heater, electric heater, oil heater, storage heater; patio heater; radiator
fan: ceiling fan/overhead fan, desk fan/table fan, pedestal fan/standing fan, tower fan, box fan
  extractor fan/exhaust fan
filter: air filter, furnace filter, hepa filter; water filter; oil filter; coffee filter
fuel: gasoline/petrol, diesel, kerosene/paraffin; propane, butane, gas bottle/gas cylinder/propane tank/gas canister
  firewood/log, kindling, charcoal, coal, briquette; lighter, match/matchstick, firelighter/fire starter
safety equipment/safety gear: alarm/detector; fire extinguisher/extinguisher, fire blanket; protective gear/ppe
  life jacket/life vest/buoyancy aid/pfd, life ring/lifebuoy/life preserver; flare; traffic cone/cone, warning triangle
  first aid kit
alarm: smoke alarm/smoke detector/fire alarm/fire detector, carbon monoxide alarm/carbon monoxide detector/co alarm/co detector, heat alarm, gas detector
  burglar alarm/security alarm/alarm system/security system, siren, motion sensor/motion detector; leak detector
protective gear: safety glasses/safety goggles, face shield, welding mask/welding helmet
  dust mask, respirator, gas mask; ear defenders/ear protection/hearing protection, earplug; hard hat; helmet
  knee pad, elbow pad, shin guard/shin pad; work glove; safety vest
security/home security: security camera/cctv/surveillance camera/cctv camera/security cam/ip camera, video doorbell
  burglar alarm; lock; safe/strongbox/security box, lockbox, key safe, vault
doorbell: video doorbell
flashlight/torch/electric torch/pocket torch: headlamp/head torch/head flashlight, penlight, maglite
vehicle/transport/transportation: car/automobile/motorcar/passenger car, van/panel van, truck/lorry; bus/coach, minibus
  boat, ship; aircraft; motorcycle/motorbike, moped, motor scooter/scooter/vespa, dirt bike
  bicycle/bike/pushbike/pedal bike/pedal cycle, tricycle/trike/three wheeler, unicycle
  scooter/kick scooter, electric scooter/e scooter, hoverboard, segway
  atv/quad bike/quad/four wheeler, go kart, golf cart/golf buggy, snowmobile
  motorhome/rv/recreational vehicle, camper/camper van, caravan/travel trailer/camper trailer, trailer/utility trailer
  tractor, bulldozer, excavator/digger, forklift, crane; train, locomotive, tram/streetcar, subway
  wagon, carriage, cart, rickshaw; sled; snowplow/snowplough; school bus; hearse; steamroller, combine harvester
  cable car, chairlift; army tank; sidecar; chariot, stagecoach; wheelchair; mobility scooter; skateboard; riding mower
car: sedan/saloon, hatchback, station wagon/estate car, coupe, convertible; suv, jeep, minivan/people carrier/mpv
  sports car, race car/racing car; electric car/ev; taxi/cab, limousine/limo; police car; tesla; volvo; toyota
  volkswagen; audi; bmw; ford
truck: pickup/pickup truck; fire truck/fire engine, ambulance; dump truck, garbage truck, tow truck
bicycle: mountain bike/mtb, road bike/racing bike, gravel bike, hybrid bike, city bike, bmx
  electric bike/e bike/electric bicycle/pedelec/e bicycle; folding bike, cargo bike, tandem; balance bike, kids bike
  brompton
boat/watercraft/vessel: kayak, canoe, rowboat/rowing boat, dinghy, raft; sailboat/sailing boat, yacht, catamaran
  motorboat/speedboat/powerboat, jet ski; ferry, barge, gondola, houseboat; submarine
  fishing boat, lifeboat, tugboat, pontoon boat; pedal boat/pedalo; inflatable boat; hovercraft; ship, cruise ship
aircraft: airplane/aeroplane/plane, jet, seaplane; helicopter; hot air balloon, airship/blimp
  rocket, spaceship/spacecraft
car part/auto part/part of car: tire/tyre, wheel, rim, hubcap/wheel trim
  engine, spark plug, alternator, carburetor/carburettor, gearbox; brake, brake pad, brake disc/brake rotor
  headlight, taillight/rear light, turn signal/indicator/blinker; car battery; oil filter
  windshield/windscreen, sunroof; wiper/wiper blade/windshield wiper/windscreen wiper; bumper, mudguard, grille
  car door; exhaust/exhaust pipe/tailpipe, muffler/silencer
  steering wheel, dashboard, gear stick/gearshift, speedometer; seat belt, airbag; license plate/number plate
  rearview mirror, side mirror/wing mirror; shock absorber; tow bar/trailer hitch/hitch
  gas cap/fuel cap, fuel tank/gas tank; fan belt, timing belt; piston, axle; catalytic converter; headrest, sun visor
  handbrake/parking brake; odometer; car horn; fog light; mud flap; car hood; ignition; air filter; pedal
tire: winter tire/snow tire/winter tyre, summer tire/summer tyre, spare tire/spare tyre/spare wheel; inner tube
car accessory/car supply: jumper cable/jump lead/booster cable, jump starter; jack/car jack, jack stand/axle stand
  dash cam/dashboard camera; roof rack/roof bars, roof box/cargo box, bike rack/bike carrier; snow chain/tire chain
  ice scraper; tow rope/tow strap; car cover, seat cover; car mat
  motor oil/engine oil, antifreeze/coolant, brake fluid, washer fluid/screenwash; car wax; car seat; car charger
  jerry can
cycling/cycling gear/bike accessory: bicycle; bike helmet; bike lock; bike pump; bike light; pannier
  inner tube, puncture kit/patch kit; bike saddle/bike seat/saddle, handlebar, pedal, kickstand, bike chain; bike bell
  training wheels/stabilisers; bike trailer; turbo trainer/bike trainer
weapon: gun/firearm; sword, dagger, spear, bayonet; archery bow/bow, crossbow, arrow; slingshot/catapult; cannon
  grenade, bomb, missile; ammunition/ammo, bullet; pepper spray, stun gun/taser; baton/truncheon, whip
  shield, armor/armour; knife; axe; machete; harpoon, trident; nunchucks, brass knuckles/knuckle duster
  flamethrower, bazooka, torpedo, dynamite, landmine
gun: pistol/handgun, revolver; rifle, shotgun, air rifle/air gun/bb gun, machine gun
sword: katana, saber/sabre, rapier
clamp: c clamp/g clamp, bar clamp/sash clamp, spring clamp
door: front door; screen door; sliding door; barn door; french door; garage door; trapdoor/hatch
part/spare part/replacement part: cover, sleeve, liner, protector, guard; holder, stand, mount, base
  refill, insert, attachment; pad; leg; rail; tip; panel; stopper; lever, crank
pressure washer: karcher
diy/home improvement: tool; hardware; building material; adhesive
plumbing: pipe; pipe fitting; valve; faucet; drain; plunger; pipe cutter; pipe wrench; drain snake; ptfe tape; water heater
emergency supply/emergency kit/survival kit: first aid kit; flashlight; fire extinguisher; generator; emergency blanket
  flare; power bank; candle
`;
