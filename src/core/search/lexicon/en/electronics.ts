export const ELECTRONICS = `
device/gadget: machine; electronics; appliance; power tool; office machine; exercise machine
  vending machine, slot machine
electronics/electronic/electronic device/tech/electricals: computer; phone/telephone
  television/tv/telly/tv set/television set; audio equipment/audio; video equipment; camera; game console
  computer accessory/peripheral; computer part; network equipment/networking; wearable; smart home; data storage
  charger/recharger; remote control; calculator/pocket calculator; drone/quadcopter/uav
  e reader/ebook reader/book reader/electronic reader, tablet
  gps/sat nav/navigation system/navigator/satellite navigation/gps unit/gps device
  walkie talkie/two way radio/handheld radio, intercom, pager/beeper; metal detector; laser pointer; digital photo frame
  power bank; office machine; dash cam; barcode scanner, card terminal; electronic dictionary, pda; weather station
  baby monitor; battery; cable; adapter; hearing aid; phone accessory; smoke alarm; vr headset; game controller; screen
computer/pc/personal computer: laptop/laptop computer/notebook computer/notebook/notebook pc, desktop/desktop computer/desktop pc/tower pc, tablet/tablet computer/tablet pc
  server, nas/network storage; raspberry pi, arduino
laptop: macbook, chromebook, thinkpad, ultrabook, netbook; macbook air, macbook pro
  ideapad, zenbook, vivobook, inspiron, dell xps, surface laptop; gaming laptop
desktop: imac, mac mini, mini pc, gaming pc
tablet: ipad, galaxy tab, surface pro; ipad pro, ipad air, ipad mini; kindle fire/fire tablet
e reader: kindle, kobo
phone: mobile phone/cell phone/mobile/smartphone/cellular phone/cell
  landline/home phone/house phone/landline phone, cordless phone, handset; payphone
mobile phone: iphone, android phone, google pixel, samsung galaxy, flip phone; oneplus, pixel phone
phone accessory: phone case/phone cover, screen protector; phone charger; phone holder/phone mount/phone stand
  selfie stick; sim card/sim; stylus, apple pencil; power bank
television: smart tv, flat screen/flat screen tv/flat screen television, oled tv, led tv, lcd tv, plasma tv; hdtv
screen/display: television, monitor, projector; projector screen/projection screen; touchscreen
video equipment: projector/video projector/beamer/movie projector/film projector
  dvd player, blu ray player, vcr/video recorder; tv mount/tv bracket; streaming device/streaming stick/media player
  set top box/cable box, dvr; antenna/aerial, satellite dish; av switch/hdmi switch; capture card; tv tuner
  slide projector, overhead projector; 3d glasses
streaming device: apple tv, chromecast, roku, fire stick/fire tv/fire tv stick
audio equipment: speaker/loudspeaker; headphone; microphone/mic
  amplifier/amp, receiver/av receiver, preamp, equalizer, dac
  stereo/hi fi/stereo system/sound system/music system/hifi system, home theater/home theatre/home cinema, boombox/ghetto blaster
  radio; record player/turntable/vinyl player/record deck, gramophone/phonograph, jukebox; karaoke machine
  voice recorder/dictaphone; cd player, cassette player/tape deck/tape player/tape recorder, walkman
  mp3 player/music player, ipod; megaphone/bullhorn; phono stage, turntable cartridge; speaker stand, headphone stand
  minidisc; music streamer/network player
speaker: soundbar, subwoofer, bookshelf speaker; bluetooth speaker/portable speaker/wireless speaker; smart speaker
  sonos
smart speaker: amazon echo/alexa, echo dot, homepod, google home
headphone: earbud/earphone/in ear headphone/ear pods/in ears, airpod, headset
radio: clock radio, dab radio, transistor radio; car radio/car stereo; cb radio, ham radio
photo equipment/camera gear/photography: camera; lens/camera lens; tripod, monopod, gimbal; camera bag, camera strap
  camera flash/flashgun/speedlight, softbox, ring light; camera film/film; lens filter, lens cap, lens hood; light meter
  backdrop, reflector, light stand; darkroom enlarger/enlarger, negatives; teleconverter; battery grip
  memory card/storage card; clapperboard
camera/cam: digital camera, dslr/slr/slr camera/dslr camera, mirrorless camera, compact camera/point and shoot
  instant camera/polaroid, film camera; camcorder/video camera/handycam, action camera/action cam/gopro
  webcam/web camera; security camera; trail camera; dash cam; disposable camera, bridge camera, rangefinder camera
  thermal camera; backup camera/reversing camera; canon eos, lumix, powershot, coolpix, instax
lens: zoom lens, telephoto lens/telephoto, wide angle lens, macro lens, prime lens
optics/optical instrument: binocular/field glasses, telescope, monocular, spotting scope; microscope
  magnifying glass/magnifier/reading glass/hand lens, loupe; periscope, kaleidoscope, prism; rangefinder
game console/console/games console/gaming console/video game console/gaming system/game system: playstation, xbox, nintendo switch/switch/switch console, wii
  steam deck, game boy, nintendo ds, psp; gamecube, nintendo 64/n64, snes/super nintendo
  arcade machine, pinball machine/pinball
playstation: playstation 5/ps5, playstation 4/ps4, playstation 3/ps3, playstation 2/ps2, playstation 1/ps1
gaming: game console; video game/computer game
  vr headset/virtual reality headset/vr goggles/vr glasses, oculus/meta quest
  game controller/controller/gamepad/joypad/video game controller, joystick, racing wheel
game controller: dualsense, dualshock, joy con
computer accessory: monitor/computer monitor/computer screen/pc monitor/computer display
  keyboard/computer keyboard, keypad; printer/computer printer, scanner; webcam
  mouse/computer mouse, trackpad/touchpad, trackball; mouse pad/mouse mat, wrist rest; docking station/dock, usb hub/hub
  graphics tablet/drawing tablet; laptop stand, monitor stand/monitor riser, monitor arm; card reader; headset
  laptop bag/laptop case, laptop sleeve; ups/uninterruptible power supply; keycap, numpad; kvm switch
  usb adapter, bluetooth adapter; privacy filter; cooling pad; cable organizer/cable tidy, cable clip; presenter remote
  security key/yubikey; data storage
computer part: processor/cpu, graphics card/gpu/video card, motherboard/mainboard, ram/memory module
  sound card, network card; power supply/psu; heat sink, cpu cooler; circuit board/pcb, microchip
  optical drive/dvd drive; computer case/pc case, case fan; thermal paste; hard drive; ssd
data storage/storage device: hard drive/hard disk/hdd/hard disk drive/disk drive/hard disc, ssd/solid state drive, external drive/backup drive, external hard drive
  nas
  usb stick/flash drive/thumb drive/memory stick/usb drive/pen drive/usb key/usb flash drive/jump drive/usb memory, memory card
  floppy disk/diskette
memory card: sd card, micro sd/micro sd card, compact flash/cf card
office machine: printer, photocopier/copier/copy machine, scanner, fax/fax machine; shredder/paper shredder; laminator
  label maker/label printer/labeler/labeller; typewriter; cash register/till; answering machine/answerphone
printer: inkjet/inkjet printer, laser printer, photo printer; 3d printer
printer supply: ink cartridge/printer ink/cartridge, toner/toner cartridge; filament; printer paper/copy paper
network equipment: router/wifi router/wireless router/internet router/wifi box, modem, access point, mesh wifi
  wifi extender/range extender/wifi booster/repeater, powerline adapter; network switch/ethernet switch/switch
  ethernet cable
wearable: smartwatch, fitness tracker/activity tracker/fitness band, pedometer/step counter, heart rate monitor
smartwatch: apple watch, galaxy watch
fitness tracker: fitbit
smart home: smart speaker; smart plug, smart bulb; thermostat/heating control; video doorbell/doorbell camera
  smart lock; airtag, key finder
remote control/remote/clicker/zapper/remote controller/channel changer: tv remote/television remote, universal remote
cable/cord/lead: power cable/power cord/power lead/mains lead/kettle lead; charging cable/charger cable/charging cord
  extension cord/extension lead/extension cable, power strip/power bar/multi socket/power board/multi plug/extension block/extension socket, surge protector/surge strip, cable reel
  usb cable, usb c cable, lightning cable, thunderbolt cable
  hdmi cable/hdmi, displayport cable, vga cable, dvi cable, scart
  ethernet cable/network cable/lan cable/patch cable/internet cable; coaxial cable/coax/aerial cable; jumper cable; wire
  audio cable, aux cable, rca cable/phono cable, optical cable/toslink, speaker wire/speaker cable, xlr cable
  micro usb cable, printer cable, sata cable; phone cord/telephone cable
  guitar cable/instrument cable, microphone cable; fiber optic cable; component cable, composite cable
charger: phone charger, laptop charger, usb charger, wall charger, wireless charger/charging pad; battery charger
  car charger; power adapter/power adaptor/ac adapter/mains adapter/power brick, power supply; ev charger/wallbox
  charging station/charging dock
adapter/adaptor: power adapter; travel adapter/plug adapter/travel plug; dongle, converter, splitter
battery: aa battery, aaa battery, 9v battery, rechargeable battery; button cell/coin cell/watch battery; car battery
  power bank/portable charger/battery pack/battery bank/portable battery/external battery, power station
  battery cell/cell
electrical/electrical supply: cable; adapter; battery; plug, outlet/power outlet/wall socket/socket
  light switch/switch, dimmer; fuse, circuit breaker/breaker, fuse box/breaker box/consumer unit; junction box
  transformer, inverter; generator/genset, solar panel, solar cell; light bulb; motor; sensor
  resistor, capacitor, transistor, diode
office supply/stationery/school supply: writing instrument/writing utensil/writing tool; paper
  notebook/notepad/jotter/writing pad, exercise book, diary/journal, sketchbook/sketch pad
  planner/agenda/personal organizer/personal organiser/datebook/filofax, calendar, address book
  sticky note/post it/post it note/memo pad, index card/flash card; envelope, mailer/padded envelope/jiffy bag
  label, sticker, tag; stapler/paper stapler, staple, staple remover; hole punch/hole puncher
  paper clip, binder clip/bulldog clip, clip; thumbtack/drawing pin/push pin/tack; rubber band/elastic band
  eraser/rubber/pencil eraser, correction fluid/white out/tipp ex
  folder/file folder, binder/ring binder, box file, clipboard
  ruler, protractor, set square, drawing compass/compass, stencil
  scissors/scissor, paper cutter/paper trimmer/guillotine, letter opener; pencil sharpener/sharpener
  pencil case/pencil pouch/pencil box, pen holder
  whiteboard/dry erase board, chalkboard/blackboard, bulletin board/notice board/cork board/pin board, flip chart
  calculator, abacus; rubber stamp, ink pad; ink, inkwell; bookmark; desk organizer/desk tidy, letter tray
  desk pad/desk mat; tape; glue stick; lanyard, name tag/name badge; business card; blu tack/sticky tack/poster putty
  in tray, magazine file, divider, sheet protector/plastic wallet/punched pocket; tape dispenser; paperweight
  wax seal, sealing wax; rolodex, card index; slide rule; pointer; book stand, book cover; notepaper, letterhead
  carbon paper; stamp; shredder; laminator; label maker; printer supply; magnifying glass
writing instrument: pen, pencil
  marker/marker pen/felt tip/felt tip pen/magic marker, highlighter, sharpie/permanent marker; crayon, chalk, pastel
pen: ballpoint/ballpoint pen/biro, fountain pen, gel pen, rollerball, quill; marker
pencil: colored pencil/coloured pencil/colouring pencil, mechanical pencil/propelling pencil
paper: printer paper, graph paper, writing paper, photo paper; cardstock, construction paper, cardboard
  tissue paper, tracing paper
document/paperwork/papers: id/identification/identity document; certificate; contract/agreement, lease, deed, last will/will
  receipt, invoice, bill; insurance policy, warranty card; manual/user manual/instruction manual/instructions/handbook
  ticket, boarding pass; bank statement, tax return, payslip/pay stub; letter/mail; prescription; blueprint; scroll
  medical record, vaccination card; title deed, car title, vehicle registration; report card, transcript
  permit, license/licence; membership card, library card, loyalty card; social security card, insurance card; recipe
  questionnaire; resume/cv
id: passport, visa, id card/identity card, drivers license/driving licence/driving license/drivers licence, residence permit
certificate: birth certificate, marriage certificate; diploma/degree certificate
money/currency: cash, banknote, coin; credit card, debit card/bank card; checkbook/chequebook
  gift card/voucher/gift certificate, coupon; bullion, gold bar/ingot
machine: office machine; exercise machine; washing machine; sewing machine; coffee maker; vending machine
  atm/cash machine; engine; generator; lathe; robot; conveyor belt
xbox: xbox one, xbox series x, xbox series s, xbox 360
hard drive: external hard drive/portable hard drive
tv accessory: tv remote; tv mount; soundbar; hdmi cable; antenna; streaming device
communication device: phone; walkie talkie; intercom; pager; fax; radio
`;
