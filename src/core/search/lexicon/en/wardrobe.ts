export const WARDROBE = `
clothing/clothes/apparel/garment/attire: top; bottoms; dress/frock, gown, skirt; outerwear
  underwear/undergarment/undies; sleepwear/nightwear; swimwear; sportswear/activewear/gym clothes; formal wear; hosiery
  footwear; headwear/headgear; workwear; jumpsuit, romper/playsuit, overalls/dungarees/bib overalls
  costume/fancy dress, uniform, outfit; baby clothes; scarf; glove; tie
  kimono, sari/saree, kaftan/caftan, sarong, toga, abaya; maternity wear; school uniform; christening gown
  graduation gown; cassock, vestment; martial arts uniform/gi
top: shirt, blouse, tunic
  t shirt/tee shirt, tee, polo/polo shirt, tank top/vest top/singlet/sleeveless top, camisole/cami, crop top
  sweater/jumper/pullover/woolly jumper, cardigan/cardi, sweatshirt, hoodie/hoody/hooded sweatshirt/hooded top, jersey
  vest/waistcoat, gilet/body warmer/puffer vest; halter top, tube top, bodice; henley, rugby shirt; sweater vest
  shrug, bolero; kurta
shirt: dress shirt, button down, flannel shirt, hawaiian shirt; t shirt; polo; undershirt; jersey
knitwear: sweater; cardigan
sweater: turtleneck/polo neck/roll neck, crew neck; cardigan
bottoms: pants/trousers/slacks, shorts/short pants/short trousers; skirt
pants: jeans/denims, chinos/khakis, cargo pants, corduroys; leggings, yoga pants, jeggings; capris, culottes
  sweatpants/joggers/jogging bottoms/tracksuit bottoms/track pants/sweats/jogging pants/trackies
  ski pants/salopettes/snow pants; jodhpurs/breeches; dress pants/suit trousers, flares/bell bottoms
  overtrousers/rain pants/waterproof trousers; chaps, lederhosen
shorts: bermuda shorts, cargo shorts, cycling shorts/bike shorts
skirt: miniskirt, pencil skirt, maxi skirt; kilt; tutu
dress: sundress, maxi dress, cocktail dress, evening dress/evening gown/ball gown
  wedding dress/wedding gown/bridal gown; pinafore; prom dress, bridesmaid dress, party dress; shirt dress, wrap dress
  dirndl
outerwear: coat, jacket; poncho, cape, cloak; gilet; snowsuit, ski suit; shawl; wrap coat; shacket/overshirt
coat: overcoat/topcoat/greatcoat, trench coat, peacoat, duffle coat, winter coat; parka, anorak; fur coat
  raincoat/rain jacket/mackintosh/waterproof jacket/cagoule/slicker/rain mac; lab coat
jacket: blazer/sport coat/suit jacket; leather jacket, denim jacket/jean jacket, bomber jacket; ski jacket
  puffer/puffer jacket/down jacket/puffer coat/puffa/padded jacket, parka, fleece/fleece jacket
  windbreaker/windcheater, raincoat, softshell; motorcycle jacket/biker jacket, varsity jacket, track jacket
  wax jacket, field jacket
formal wear: suit, tuxedo/tux/dinner jacket/dinner suit, blazer, tailcoat; evening dress
underwear: underpants/pants, briefs, boxers/boxer shorts, panties/knickers, thong; bra/brassiere, sports bra, bralette
  lingerie, corset, bodysuit, shapewear, garter; undershirt/vest; petticoat/underskirt
  long johns/thermals/thermal underwear, base layer
hosiery: sock, stocking, tights/pantyhose/nylons, leg warmer
sleepwear: pajamas/pyjamas/pjs/pajama/pyjama/jammies/pyjama set, nightgown/nightdress/nightie, nightshirt
  bathrobe/dressing gown/robe/housecoat/bath gown
swimwear: swimsuit/bathing suit/swimming costume/swim costume/bathers/cossie/swimming suit, bikini, swim trunks/swimming trunks/swim shorts/trunks, board shorts
  wetsuit, rash guard
sportswear: tracksuit/sweatsuit/jogging suit; leotard; jersey; leggings; sports bra; sweatpants; sweatband, wristband
workwear: coveralls/boiler suit, overalls; scrubs, lab coat, smock; safety vest/hi vis/high vis vest/reflective vest
  apron
baby clothes: onesie/babygro/baby grow, sleepsuit, romper; bib; bootie/bootee
footwear: shoe, boot; sandal; slipper/house shoe/bedroom slipper
shoe: sneaker/trainers/tennis shoe/gym shoe/athletic shoe/sports shoe/runners/kicks, running shoe, plimsoll
  loafer, moccasin, boat shoe, espadrille; high heel/heels/high heeled shoe, stiletto, court shoe/pumps, wedges
  dress shoe, oxfords, brogue; ballet flat/flats/ballet pump; clog, crocs, mules
  cleat/football boot/soccer cleat, golf shoe, cycling shoe, climbing shoe; ballet shoe, tap shoe; boot; sandal; slipper
  platform shoe, slingback, mary jane; water shoe; basketball shoe, skate shoe, trail shoe; bowling shoe
boot: rain boot/wellington/wellington boot/wellies/welly/rubber boot/gumboot/wellie/welly boot, galoshes, waders
  hiking boot/walking boot; ankle boot, chelsea boot, cowboy boot, riding boot; work boot/safety boot
  snow boot, ski boot; ugg, doc martens
sandal: flip flop/thongs/jandals, slides, birkenstock
shoe care: shoelace/laces/shoestring/bootlace; insole; shoehorn, shoe tree; shoe polish/shoe cream, shoe brush
headwear: hat, cap; helmet; headscarf, hijab, turban, bandana/bandanna, veil; crown, tiara; balaclava/ski mask; earmuff
  hood
hat: beanie/woolly hat/knit cap/toque/winter hat/wool hat/wooly hat/stocking cap, bobble hat
  fedora, trilby, top hat, bowler hat/bowler; beret, bonnet, fez; sun hat, straw hat, panama hat, bucket hat
  cowboy hat/stetson, sombrero; cap; fascinator; chefs hat, witch hat, santa hat, party hat; mortarboard/graduation cap
  trapper hat, deerstalker; boater, cloche hat
cap: baseball cap/ball cap, flat cap, visor; swim cap/swimming cap, shower cap; skullcap, kippah/yarmulke
helmet: bike helmet/bicycle helmet/cycle helmet/cycling helmet, motorcycle helmet/crash helmet, ski helmet, riding helmet
  hard hat
accessory/fashion accessory/clothing accessory: jewelry; handbag; hat; belt, suspenders/braces, sash, buckle; eyewear
  watch; scarf, shawl, stole, pashmina, snood/neck warmer/neck gaiter; glove, mitten/mitt
  tie/necktie, bow tie, cravat/ascot; handkerchief/hankie/hanky, pocket square
  wallet/billfold/purse/money purse, coin purse, card holder, money clip; hair accessory
  umbrella/brolly/rain umbrella, parasol; key ring/keychain/key fob/key holder; hand fan; watch strap/watch band; mask
  badge, patch; feather boa; cummerbund; corsage, boutonniere; muff; gaiters; armband, wristband; lanyard; bandana; cane
  holster
glove: work glove, gardening glove, rubber glove, disposable glove/latex glove; ski glove; boxing glove
  baseball glove/baseball mitt
eyewear: glasses/eyeglasses/spectacles/specs/prescription glasses, sunglasses/sunnies/shades, goggles, monocle
  contact lens/contacts; glasses case; eye patch
glasses: reading glasses, bifocals, varifocals; sunglasses; safety glasses
hair accessory: headband/hairband/alice band; hair clip/barrette/hair slide, hairpin/bobby pin/hair grip/kirby grip
  hair tie/hair elastic/hair bobble, scrunchie; wig, toupee/hairpiece, hair extension; hairnet; hair bow/bow
jewelry/jewellery/jewel/jewelery/bling: ring; necklace, pendant, locket, choker, neck chain/chain
  bracelet, bangle, anklet, charm; earring; brooch, lapel pin/pin, cameo; cufflink, tie clip/tie pin; tiara; watch
  gemstone/gem/precious stone; rosary/prayer beads, crucifix, amulet/talisman; nose ring, piercing
ring: wedding ring/wedding band, engagement ring, signet ring, eternity ring
earring: stud earring/ear stud/studs, hoop earring
gemstone: diamond, ruby, sapphire, emerald; pearl, opal, amber, jade; amethyst, topaz, garnet, quartz
watch/wristwatch: smartwatch; pocket watch; chronograph, dive watch, rolex
valuables: jewelry; money; art; antique; jewelry box/jewellery box, watch box
bag: handbag/purse/pocketbook; backpack/rucksack/knapsack/haversack, school bag/book bag, satchel, daypack; luggage
  tote/tote bag, shopping bag/carrier bag/grocery bag, beach bag; briefcase/attache case, messenger bag, laptop bag
  fanny pack/bum bag/belt bag/waist bag/hip pack/waist pack
  toiletry bag/wash bag/dopp kit/sponge bag/toiletries bag/toilet bag, makeup bag/cosmetic bag
  pouch, sack, drawstring bag; paper bag, plastic bag; pannier, saddlebag; diaper bag; camera bag; golf bag; dry bag
  lunch bag, cool bag; laundry bag; trash bag; gift bag; tool bag; gig bag; sandbag; shopping trolley/shopping cart
  sling bag, hobo bag
handbag: clutch/clutch bag, shoulder bag, crossbody/crossbody bag, evening bag
luggage/baggage: suitcase/travel case/valise, carry on/cabin bag/hand luggage, trolley case, trunk
  garment bag/suit carrier; backpack
  duffel bag/duffle bag/duffel/holdall, gym bag/sports bag/kit bag, weekender/overnight bag, travel bag
travel gear/travel accessory: luggage; luggage tag, luggage strap, luggage scale; packing cube; neck pillow
  travel adapter; sleep mask/eye mask, blindfold; passport holder/passport cover, money belt
laundry/laundry supply: washing machine/washer/clothes washer/laundry machine, dryer/tumble dryer/clothes dryer/drier/tumble drier/laundry dryer, washer dryer
  iron/steam iron/clothes iron, clothes steamer/garment steamer/steamer, trouser press; ironing board
  laundry basket/laundry hamper/hamper/washing basket/linen basket/clothes basket/clothes hamper, laundry bag
  hanger/coat hanger/clothes hanger
  drying rack/clothes horse/airer/clothes airer/laundry rack/clothes drying rack, clothesline/washing line
  clothespin/clothes peg/peg
  laundry detergent/washing powder/laundry soap/washing detergent/laundry powder/laundry liquid, fabric softener/fabric conditioner, dryer sheet, stain remover, starch
  lint roller, clothes brush, fabric shaver; mothball; washboard
sock: ankle sock, knee sock, compression sock/compression stocking, bed sock
bracelet: charm bracelet, cuff bracelet, tennis bracelet, friendship bracelet
necklace: choker, locket, medallion; dog tag
sneaker: converse
jeans: levis
sunglasses: ray ban, aviators
suitcase: samsonite
winter clothing/winter wear/winter gear: coat; sweater; scarf; glove; mitten; beanie; earmuff; snow boot; long johns
  snowsuit
`;
