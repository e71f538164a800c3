export const LIVING_ROOM = `
furniture/furnishing: seating/seat; table, desk; bed; storage furniture; room divider/folding screen; office furniture
  garden furniture/patio furniture/outdoor furniture; bedroom furniture; nursery furniture; dining set/dinette set
  bedroom set; living room set/three piece suite; kids furniture/childrens furniture; bathroom vanity; home bar; hammock
seating: sofa/couch/settee/davenport, loveseat/two seater, futon, daybed; chair, stool, bench
  ottoman/tuffet, footstool/footrest, pouf/pouffe/hassock; bean bag/bean bag chair, floor cushion
  banquette, booth, breakfast nook; theater seating/cinema seat; floor chair
sofa: sectional/sectional sofa/corner sofa/l shaped sofa, modular sofa; loveseat, chesterfield
  sofa bed/sleeper sofa/pull out couch/bed settee, futon; chaise longue/chaise lounge/chaise, divan
chair: armchair/easy chair, recliner/reclining chair/lazy boy/la z boy, accent chair, lounge chair
  dining chair/kitchen chair, side chair; rocking chair/rocker, glider/nursing chair
  office chair/desk chair/computer chair/task chair, swivel chair, gaming chair
  folding chair, camping chair/camp chair, deck chair, lawn chair/garden chair/patio chair
  high chair/feeding chair, booster seat; massage chair; hanging chair/egg chair/swing chair, papasan; throne
  adirondack chair, beach chair; slipper chair, parsons chair, windsor chair; directors chair, butterfly chair
  kneeling chair, drafting chair; lift chair/riser recliner; sleeper chair/chair bed
armchair: wingback/wing chair/wingback chair, club chair, tub chair/barrel chair; recliner
stool: bar stool/counter stool/breakfast stool, bar chair; step stool; piano stool/piano bench; vanity stool
bench: storage bench, shoe bench, window seat; garden bench, park bench, pew; dining bench
table: dining table/dinner table/dining room table, kitchen table, bar table/pub table, bistro table
  coffee table/cocktail table/living room table, side table/end table/occasional table, nesting table/nest of tables
  console table/hall table/sofa table/entryway table; picnic table, patio table/garden table
  nightstand/bedside table/night table/bedside cabinet/bedside locker/bed table, side table
  dressing table/makeup vanity/vanity/vanity table/makeup table; folding table, trestle table, card table
  tray table/tv tray; changing table; accent table, lamp table, c table, drum table
  drop leaf table, gateleg table, extending table, pedestal table; conference table; craft table, sewing table
  game table, poker table
desk: writing desk, computer desk, standing desk/sit stand desk, workstation; secretary desk/bureau, roll top desk
  drafting table/drawing board; lap desk; lectern, podium
storage furniture: cabinet, cupboard/larder cupboard, locker
  wardrobe/closet/armoire/clothes cupboard, clothes rail/garment rack/clothes rack
  chest of drawers/dresser/bureau, tallboy/highboy, drawer unit, drawer; nightstand
  bookcase/bookshelf/book rack, shelf/shelving/shelving unit/shelf unit, etagere, rack
  tv stand/tv unit/tv cabinet/media console/media unit/entertainment center/entertainment centre/television stand/tv bench/entertainment unit/tv console/tv table
  chest, trunk, blanket box/hope chest, footlocker, toy box/toy chest
  coat rack/coat stand/hat stand/coat tree, hall tree, umbrella stand; shoe rack, shoe cabinet
  bar cart/drinks trolley, kitchen cart/kitchen trolley, kitchen island; plant stand, pedestal
cabinet: sideboard/buffet/credenza/buffet table, hutch/welsh dresser
  display cabinet/curio cabinet/display case/vitrine, china cabinet; drinks cabinet/liquor cabinet
  filing cabinet/file cabinet/file drawer; medicine cabinet, bathroom cabinet; kitchen cabinet; gun cabinet
  corner cabinet, wall cabinet, base cabinet; linen cabinet/linen cupboard, pantry cabinet; wine cabinet, bar cabinet
  storage cabinet, garage cabinet; jewelry armoire; accent cabinet; shoe cabinet
shelf: floating shelf, wall shelf, picture ledge, mantel/mantelpiece; corner shelf, ladder shelf
rack: wine rack; magazine rack; coat rack; shoe rack; bakers rack, pot rack; luggage rack
office furniture: desk; office chair; filing cabinet; bookcase
bedroom furniture: bed; wardrobe; chest of drawers; nightstand; dressing table; headboard/bedhead, footboard
bed: single bed/twin bed, double bed/full bed/full size bed, queen bed/queen size bed, king bed/king size bed
  bed frame/bedstead, box spring; bunk bed/bunk/bunks, loft bed/high sleeper, cabin bed, trundle bed/trundle
  platform bed, divan; four poster/four poster bed, canopy bed; murphy bed/wall bed; sofa bed, daybed; waterbed
  crib/cot/baby bed/baby cot, cradle, bassinet/moses basket, toddler bed; hospital bed, adjustable bed
  camp bed/camping cot, folding bed, air mattress/air bed/inflatable mattress/blow up bed/blow up mattress
  sleigh bed, panel bed, upholstered bed, storage bed/ottoman bed; guest bed, rollaway bed
decoration/decor/home decor/home decoration: wall art/wall decor; ornament/knick knack/trinket/bric a brac
  vase/flower vase, urn, flower pot; mirror; clock; picture frame/photo frame/frame/poster frame; rug/floor rug; cushion
  curtain; candle, candle holder/candle stand; wreath, garland, bunting; artificial plant/fake plant/faux plant
  artificial flower/fake flower/silk flower, dried flower, bouquet/flower arrangement, centerpiece/centrepiece
  wind chime/chime, dream catcher, suncatcher; bookend, paperweight; doorstop/door stopper; globe
  incense/joss stick, incense burner, diffuser/reed diffuser, potpourri; terrarium; fountain/water feature
  christmas decoration/xmas decoration/holiday decoration/christmas decor; party decoration
  fridge magnet/refrigerator magnet, magnet; flag, banner, pennant; wallpaper, wall decal/wall sticker, mural; doily
  weather vane; pinwheel; shadow box, memory box; topiary, wall planter
  ceiling medallion/ceiling rose, wall panel, wainscoting; decorative bowl, decorative tray; cloche/bell jar
  antler, taxidermy; totem pole, idol; halloween decoration, easter decoration, easter egg
  candle snuffer, wax melt, wax warmer; essential oil; shrine, altar
ornament: figurine/statuette, sculpture, statue, bust, carving; snow globe, music box; bauble
  garden gnome/gnome, gargoyle; nesting doll/russian doll/matryoshka; piggy bank/money box/coin bank; obelisk, finial
  ship in a bottle; lawn ornament, garden statue
art/artwork/work of art: wall art; sculpture; statue; pottery/ceramics; mosaic, stained glass; origami
wall art: picture; tapestry/wall hanging, macrame; sign, plaque, neon sign; map
  canvas art, framed art, metal art, triptych; wall letters, letter board
picture: painting, print/art print, poster, canvas print; photo/photograph/snapshot/pic, portrait
  drawing/sketch, illustration, collage; etching, lithograph, engraving, woodcut
painting: oil painting, watercolor/watercolour, acrylic painting
mirror/looking glass: wall mirror, full length mirror/floor mirror; vanity mirror/makeup mirror, hand mirror
timepiece: clock, watch; timer, stopwatch, hourglass/sand timer; sundial
clock: wall clock, mantel clock, grandfather clock/longcase clock, cuckoo clock; alarm clock/bedside clock, clock radio
candle: tea light, votive, taper candle, pillar candle, scented candle; birthday candle
candle holder: candlestick, candelabra/candelabrum, menorah
christmas decoration: christmas tree/xmas tree, tree stand, tree skirt; bauble/christmas ornament, tree topper
  tinsel, garland; christmas lights/xmas lights; nativity/nativity set/creche; advent calendar; christmas stocking
  mistletoe, holly; snowman
party supply: party decoration; party hat; pinata; party favor/party favour; firework, sparkler, firecracker
  wrapping paper/gift wrap, gift bag, gift box, ribbon; gift/present; greeting card/greetings card, postcard
  christmas cracker, party popper, noisemaker; invitation, birthday card, christmas card; cake topper, birthday candle
  gift tag
party decoration: balloon; streamer, bunting, confetti; jack o lantern; disco ball/mirror ball
light/lighting: lamp, lantern; light fixture/light fitting; light bulb/bulb/light globe; flashlight
  night light/night lamp
  string lights/fairy lights/twinkle lights/festoon lights, christmas lights, led strip/light strip, rope light
  floodlight, spotlight, security light, work light; solar light, path light, lamp post/street light; grow light
  ring light; bike light/bicycle light; glow stick; strobe/strobe light
lamp: table lamp, desk lamp, bedside lamp, reading lamp/reading light
  floor lamp/standard lamp/standing lamp, torchiere/uplighter; lava lamp, salt lamp; oil lamp; heat lamp
  arc lamp, tripod lamp, tiffany lamp, bankers lamp, anglepoise; sun lamp/sad lamp/daylight lamp; book light, clip light
light fixture: ceiling light/ceiling lamp, chandelier, pendant light/pendant lamp/hanging lamp/pendant, flush mount
  sconce/wall light/wall lamp/wall sconce, vanity light; downlight/recessed light, track lighting/track light
  island light, cabinet light/under cabinet light, picture light; porch light, post light; strip light
light bulb: led bulb, halogen bulb, smart bulb, fluorescent tube
lamp part: lampshade/light shade/shade, lamp base; dimmer/dimmer switch
floor covering/flooring: rug, carpet, mat; tile, laminate, linoleum/lino, parquet, floorboard; underlay/rug pad
rug: area rug, runner/runner rug, persian rug/oriental rug, kilim; sheepskin, cowhide, shag rug
  rag rug, braided rug, jute rug, dhurrie; outdoor rug; prayer mat/prayer rug; stair runner, stair tread
mat: doormat/welcome mat/entrance mat; bath mat/bath rug; play mat; chair mat; floor mat; kitchen mat, anti fatigue mat
  boot tray; placemat; yoga mat
soft furnishing/home textile: cushion, pillow; blanket; curtain; rug; slipcover/sofa cover/couch cover, chair cover
cushion/throw pillow/scatter cushion/accent pillow/decorative pillow: seat cushion/chair pad/seat pad; floor cushion
window covering/window treatment: curtain/drape/drapery/window curtain, blind/window blind/window shade/shade, shutter
  curtain rod/curtain pole, curtain rail/curtain track; valance/pelmet, tieback; awning, canopy
  curtain ring, curtain hook; window film, window screen/fly screen; draft stopper/draught excluder
curtain: blackout curtain, net curtain/sheer curtain/voile; shower curtain
blind: roller blind/roller shade, venetian blind, roman blind/roman shade, vertical blind
fireplace accessory: fire guard/fireplace screen/fire screen; fire poker/poker, bellows, andiron
  log basket, log holder/firewood rack, coal scuttle
bedding/bed linen/bedclothes: sheet/bed sheet; pillow
  pillowcase/pillow slip/pillow cover, pillow sham/sham, cushion cover
  duvet/comforter/doona/continental quilt, quilt, blanket, bedspread/coverlet/bed cover/counterpane, eiderdown
  duvet cover/quilt cover; mattress, mattress topper/mattress pad, mattress protector/mattress cover
  bed skirt/dust ruffle; bedding set, comforter set, duvet set, sheet set; pillow protector; bed canopy; sleeping bag
sheet: fitted sheet, flat sheet, crib sheet/cot sheet
pillow: bolster, body pillow, lumbar pillow; neck pillow/travel pillow
blanket: throw/throw blanket/lap blanket, afghan, fleece blanket; electric blanket/heated blanket; weighted blanket
  picnic blanket/picnic rug; baby blanket, swaddle
linens/household linen: bedding; towel; table linen
table linen: tablecloth/table cover, table runner, placemat/table mat; napkin/serviette/table napkin
collectible/collectable/memorabilia: antique, heirloom; souvenir/keepsake/memento; stamp/postage stamp; coin
  trading card, baseball card, pokemon card; autograph; trophy, medal, award, rosette; figurine
  fossil, seashell/shell, crystal, geode; scale model, model car/diecast car; comic; stamp album, coin album
  funko/funko pop; pin badge; relic, artifact/artefact; mineral, meteorite
reading material: book; magazine/periodical, newspaper, comic/comic book; brochure/pamphlet/leaflet/flyer
book: novel, paperback, hardback/hardcover; cookbook/cookery book/recipe book; textbook/school book, workbook
  dictionary, thesaurus, encyclopedia/encyclopaedia; atlas, guidebook/travel guide, phrase book
  biography, autobiography, memoir; picture book, storybook, board book; coloring book/colouring book
  graphic novel, manga, comic; bible, quran/koran, torah, prayer book, hymnal/hymn book
  photo album, scrapbook, yearbook; audiobook; songbook, sheet music; poetry book, anthology
  guest book, logbook, ledger; almanac, phone book; catalog/catalogue; art book; puzzle book; manual; notebook
recording: record/vinyl record/lp/vinyl, album; cd/compact disc, dvd, blu ray, disc/disk
  cassette/cassette tape/audio tape, videotape/vhs/video cassette
musical instrument/instrument: string instrument/stringed instrument; keyboard instrument; wind instrument
  percussion/percussion instrument; theremin
string instrument: guitar, ukulele/uke, banjo, mandolin, lute
  violin/fiddle, viola, cello/violoncello, double bass/upright bass/contrabass; harp, lyre, zither, dulcimer
  sitar, oud, balalaika, bouzouki
guitar: acoustic guitar, classical guitar, electric guitar, bass guitar/bass
electric guitar: stratocaster/strat, telecaster, les paul
keyboard instrument: piano/pianoforte, music keyboard/keyboard/electronic keyboard/keyboard piano/electric keyboard, synthesizer/synthesiser/synth, organ, harpsichord
  accordion/squeezebox, concertina, melodica, harmonium
piano: grand piano, upright piano, digital piano/electric piano
wind instrument: woodwind; brass instrument; harmonica/mouth organ, kazoo; bagpipe; didgeridoo; whistle
woodwind: flute, piccolo, recorder, tin whistle/penny whistle; clarinet, oboe, bassoon, saxophone/sax
  ocarina, pan pipes/pan flute
brass instrument: trumpet, cornet, bugle, trombone; french horn/horn, tuba, euphonium, sousaphone
percussion: drum; cymbal, hi hat, gong; xylophone, glockenspiel, marimba, kalimba/thumb piano
  tambourine, maraca, castanet, triangle; bell, cowbell, handbell; wood block, claves, guiro
  handpan, steel drum/steel pan; singing bowl; bodhran
drum: drum kit/drum set, snare drum/snare, bass drum; bongo, conga, djembe, cajon, tabla; timpani/kettledrum
music gear/music equipment: musical instrument; amplifier; microphone; metronome, guitar tuner/tuner, tuning fork
  music stand, mic stand/microphone stand; guitar pick/plectrum, capo, guitar strap, guitar string; guitar case, gig bag
  effects pedal/guitar pedal/stompbox; drumstick; violin bow/bow, rosin; reed, mouthpiece
  audio interface, mixing desk/mixing console/audio mixer/mixer, dj controller; drum machine, midi controller
  guitar amp/guitar amplifier, bass amp; pedalboard; pa system; guitar stand, keyboard stand; sustain pedal; pop filter
  drum stool/drum throne
bookcase: cube storage/cube organizer, cubby
mattress: memory foam mattress, spring mattress/innerspring, crib mattress/cot mattress
lantern: paper lantern, hurricane lamp/storm lantern, camping lantern
media: recording; reading material; video game; movie
`;
