export const LEISURE = `
sports equipment/sports gear/sporting goods/sport: ball; racket/racquet, paddle, bat; exercise equipment; cycling; golf
  winter sports; water sports; skates; skateboard, longboard; hockey stick, lacrosse stick, puck
  goal/goalpost, net, basketball hoop/hoop, backboard; shuttlecock/birdie; frisbee/flying disc, boomerang
  dartboard, dart, target; archery bow; quiver; javelin, discus, hurdle
  pool table/billiard table, snooker table, pool cue/cue
  table tennis table/ping pong table, foosball/table football/foosball table, air hockey
  punching bag/punch bag/heavy bag, boxing glove; baseball glove; bowling pin/skittle; croquet, boules/petanque, bocce
  trampoline; climbing gear; fishing gear; riding gear; shin guard; cleat; helmet; whistle; scoreboard
  parachute, paraglider, hang glider; cricket stumps/wicket, batting pad; baseball base/home plate; bike rollers
  balance beam, pommel horse, gymnastic rings; diving board/springboard; stopwatch; mouth guard; fencing foil; shot put
  slackline; paintball gun; shuffleboard; tennis net, volleyball net, badminton net; saddle; kite
ball: football, soccer ball/football, rugby ball; basketball, volleyball, netball, handball
  baseball, softball, cricket ball; tennis ball, golf ball, ping pong ball/table tennis ball; bowling ball; beach ball
  billiard ball/pool ball; exercise ball; medicine ball
racket: tennis racket/tennis racquet, badminton racket, squash racket, padel racket
  table tennis bat/ping pong paddle, pickleball paddle
bat: baseball bat, cricket bat, softball bat
golf/golf equipment: golf club; golf ball, golf tee; golf bag, golf trolley
golf club: putter, sand wedge, golf driver
skates/skate: ice skate, roller skate, inline skate/rollerblade
winter sports/ski gear: ski, snowboard; ski pole; ski boot; ski goggles; ski helmet
  sled/sledge/toboggan/snow sled, sleigh, bobsled; snowshoe; ice skate
water sports: surfboard, bodyboard/boogie board, paddleboard/sup/stand up paddle board, wakeboard, water ski, windsurfer
  kayak; canoe; oar, paddle; snorkel, diving mask, flipper/fins/swim fin; scuba gear/diving gear, scuba tank
  wetsuit, drysuit; life jacket; swimming goggles/swim goggles
  pool float/lilo, pool noodle, water wings/armbands, kickboard; anchor, buoy, sail
exercise equipment/fitness equipment/gym equipment/fitness/workout gear: exercise machine; weight/free weight
  weight bench/workout bench/exercise bench, squat rack/power rack
  yoga mat/exercise mat/gym mat/fitness mat/workout mat/pilates mat, yoga block, foam roller
  resistance band/exercise band; jump rope/skipping rope/skip rope, hula hoop
  exercise ball/gym ball/swiss ball/yoga ball, medicine ball; pull up bar/chin up bar; ab roller/ab wheel; balance board
  dip bars/parallel bars, push up bar; suspension trainer/trx; battle rope; aerobic step, plyo box
  grip strengthener/hand gripper; vibration plate; pilates reformer/reformer, pilates ring; weighted vest
  lifting belt/weight belt; inversion table; punching bag
exercise machine: treadmill/running machine/walking pad, elliptical/cross trainer/elliptical trainer, stepper, rowing machine/rower
  exercise bike/stationary bike/spin bike/peloton/stationary bicycle/exercise bicycle/indoor bike/spinning bike, turbo trainer
  multi gym/home gym
weight: dumbbell/hand weight/dumbell, barbell, kettlebell, weight plate; ankle weight
climbing gear: climbing rope; climbing harness; carabiner, quickdraw, belay device; crampon, ice axe; chalk bag
  climbing shoe
fishing gear/fishing tackle/tackle: fishing rod/fishing pole/rod/fish pole, fishing reel/reel; fishing line
  fish hook, lure, bait, bobber; tackle box; fishing net/landing net
riding gear/horse tack: saddle, stirrup; bridle, reins, halter; horseshoe; riding crop; riding helmet; riding boot
camping gear/camping equipment/camping/outdoor gear/hiking gear: tent, tarp/tarpaulin, groundsheet
  tent peg/tent stake, tent pole, guy line; sleeping bag, bivvy/bivy
  sleeping pad/sleeping mat/camping mat/roll mat, air mattress, camp bed; camping stove/camp stove, mess kit
  cooler/cool box/ice chest/esky/ice cooler/chilly bin, cool bag/cooler bag; lantern; headlamp; compass
  trekking pole/hiking pole/walking pole; camping chair; hammock; backpack; canteen; pocket knife; hiking boot
  hydration pack/hydration bladder/camelbak; dry bag; windbreak; water purifier, water carrier; camping table/camp table
  camping toilet/portable toilet, camping shower/solar shower; fire steel/ferro rod; bear spray, bear canister
  hand warmer; mosquito net; flashlight; thermos; first aid kit
tent: dome tent, pop up tent, teepee/tipi, yurt
toy/plaything: doll; stuffed animal/soft toy/cuddly toy/plush toy/plushie/stuffed toy/plush/stuffie/plush animal
  puppet, marionette; action figure, toy soldier, playmobil
  building blocks/blocks/building set/construction set/toy blocks/building bricks
  toy car/matchbox car, hot wheels, rc car/remote control car, slot car/scalextric
  train set/toy train/model railway/model train; dollhouse/dolls house, play kitchen/toy kitchen
  rocking horse, hobby horse, ride on toy; puzzle; yo yo, spinning top, fidget spinner, slinky; kite, pinwheel; marbles
  jack in the box; rattle; rubber duck, bath toy; water gun/water pistol/squirt gun, toy gun, nerf gun/nerf
  play dough/play doh, plasticine, slime; bubbles/bubble wand; robot; pogo stick, stilts, space hopper
  shape sorter, stacking toy; frisbee; hula hoop; jump rope; kaleidoscope; beach ball; balloon
  play equipment/playground equipment; game; tricycle; slingshot
  toy truck, toy tractor, toy boat, toy plane/model plane/model airplane; play set, play tent, play tunnel, ball pit
  marble run; etch a sketch, magnetic drawing board; toy sword, lightsaber, magic wand/wand, magic set
  stress ball, bouncy ball, hacky sack; whoopee cushion; tamagotchi; science kit, chemistry set; pedal car, toy wagon
  pull toy, wind up toy; bucket and spade; paper airplane/paper plane; ball
doll: barbie, baby doll, rag doll, porcelain doll; nesting doll; bobblehead
stuffed animal: teddy bear/teddy/stuffed bear/toy bear
building blocks: lego, duplo, meccano, magnetic tiles
play equipment: swing/swing set, slide, seesaw/teeter totter, climbing frame/jungle gym/monkey bars; sandbox/sandpit
  trampoline; playhouse; bouncy castle/bounce house; carousel/merry go round
game: board game/tabletop game, card game; video game; puzzle; dice, domino, mahjong; jenga, twister
  poker chip, roulette, bingo; dartboard; foosball; cornhole; marbles; ring toss/quoits, horseshoes
  connect four, battleship, yahtzee, mancala, cribbage; dungeons and dragons/dnd, warhammer; chess piece, game piece
  pinball machine; pool table
board game: chess/chess set/chessboard, checkers/draughts, backgammon
  monopoly, scrabble, cluedo, catan, trivial pursuit, ludo
card game: playing card/deck of cards/pack of cards/cards, uno, tarot
puzzle: jigsaw puzzle/jigsaw/picture puzzle; rubiks cube; crossword, sudoku
craft supply/craft/arts and crafts/hobby supply: art supply; sewing supply/sewing/haberdashery; knitting
  bead, sequin, glitter, rhinestone; pipe cleaner, pom pom, tassel, feather; cutting mat; cricut/cutting machine
  model kit; clay/modeling clay/modelling clay; pottery wheel/potters wheel, kiln; loom, spinning wheel; wax
  felt, washi tape, stencil; scrapbook paper; resin; glue gun; craft knife; googly eyes; craft stick/popsicle stick
  heat press; candle wick/wick; linocut
art supply: easel; canvas; palette, palette knife; paintbrush; acrylic paint; oil paint; watercolor paint; sketchbook
  crayon; pastel; colored pencil
sewing supply: sewing machine, serger/overlocker; needle/sewing needle, pin, pincushion, thimble; thread, bobbin, spool
  fabric/cloth/textile; sewing kit/sewing box; seam ripper; embroidery hoop, embroidery, cross stitch
  dress form/mannequin/tailors dummy; sewing pattern; button; zipper; ribbon, lace, elastic
knitting: yarn/knitting wool/wool, thread; knitting needle, crochet hook
hunting gear: decoy; rifle scope/scope; game call/duck call; trail camera; rifle; crossbow
`;
