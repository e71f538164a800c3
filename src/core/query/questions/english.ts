// Every word that the grammar knows, folded and without apostrophes. Commas part phrases, `a|b` is
// either word, and `word?` may be left out (never a phrase's first).

import { COMMON_WORDS } from './commonWords';

const PUT =
  'put|keep|kept|leave|left|store|stored|stash|stashed|pack|packed|hide|hid|find|got|have';
const THINGS = 'item|items|thing|things|stuff|everything|anything|something|belongings|possessions';
const NOT = 'not|no|never|isnt|arent|wasnt|werent|dont|doesnt|didnt|hasnt|havent|cant|cannot';
const WARRANTY = 'warranty|warranties|warrantys|guarantee|guarantees|warrantee|warrenty|waranty';
const PAID = 'paid|pay|payed|spent|spend|cost|costs|costing|costed';
const DEAR = 'expensive|valuable|costly|pricey|pricy|precious|valued';
const GIVEN = 'set|given|recorded|assigned|attached|entered|specified|known|saved|uploaded|added';

/** How a question begins. */
export const OPENERS = {
  /** What follows is first tried as a thing's name. */
  seeking: `where|wheres|whered|wherere|whereabouts, do|did|have i|we already|still|even? have|own|got|possess,
    i|we ${PUT}, find|locate me?, search|look|looking|searching for|up?, is|are there,
    have|has you|anyone|anybody seen, got|seen, which|what box|room|drawer|place|shelf, in which|what box|room|drawer|place,
    dont|didnt|havent i|we have|own|got|buy, any idea, trying|need|want to find, what happened to,
    i|we need|want|cant|cannot to?, i|we lost|misplaced|mislaid my|our|the|a|an, need|want my|our|the|a|an|some,
    on earth, so where|wheres, point me to, where the hell|heck, track|hunt down, dig out, who has|took my|our|the,
    am|are i|we all? out of, have|did i|we run out of, fetch me? my|our|the|a|an, should i|we look for?, i|we look for`,
  /** A date or an amount that is asked about is shown on the cards. */
  enquiring: 'when|whens, how much|old|long',
  listing: `what|whats|which|whose, show|list|give|get|tell|help|see|view me|us?, display all|my, how many,
    can|could|would|will you|i|we, please|hey|hi|hello|ok|okay, so what|whats, thank you, anyone|anybody know|remember, do|does you|u|anyone|anybody know|remember, check|wonder if|whether?,
    im, i am, i would? like to, id like to, bring|pull up, filter by|for, if|whether, open the|my|our,
    remind|hand me|us, forgot|forget, i|ive|we forgot|forget|forgotten|wonder, i|we dont remember|recall,
    cant|cannot|dont remember|recall|find, remember|recall, rank|sort|arrange my|our|the|all`,
};

export const GLUE = {
  /** After one of these comes the thing, however its name begins: "the can opener". */
  determiner:
    'the|my|our|a|an|any|some|all|every|that|those|these|your|his|her|their|its, any|some more',
  article: 'the|my|our|a|an|any|some',
  filler: `${THINGS}, ones|contents|content|objects|products|inventory|entries, i|we|me|us|ive|weve|it|they|them,
    is|are|was|were|be|been|being|am|do|does|did|will|would|there|theres|thats|whats|what|which|whose|where|who,
    of|for|to|in|on|at|from|by|as|about|inside|under|within, in|on|under|within a|the|its|their,
    still|currently|already|yet|now|just|only|also|ever,
    actually|really|presently|originally|exactly|again|anymore|please|thanks|altogether|each|apiece|both,
    right now, so far, at all, at the moment, at present, on file|record, in total, any more|longer, per piece|item,
    own|owned|kept|stored|located|placed|sitting|lying|lives|live|put|keep|packed|stashed|hiding|gone|go|goes|went|left,
    recorded|assigned|attached|entered|specified|saved|uploaded|listed|filed|scanned|given|taken|marked|logged,
    bought|buy|purchased|purchase|purchases|acquired|made|added|${PAID}|worth|valued|priced|remain|remains|remaining,
    brand|branded|category|location|anywhere|somewhere|everywhere|contain|contains|holds|hold|belong|belongs|going, filled in|out,
    usually|normally|generally|typically|enough|pls|plz|whereabouts, last seen|see|saw|put|left|leave|had|have,
    around|here, in stock, end|ends|ended up, such a thing as, he|she|wife|husband|partner|son|daughter|mum|mom|dad ${PUT}`,
  /** Fillers that may also begin a thing's name: "left glove", "a US adapter", "my will". */
  describing: 'us|it|left|live|go|still|inside|under|packed|sitting|hiding|will',
  /** One of these at the end is enough to make a question: "hammer location". */
  closing: 'where|location|whereabouts|please|pls',
  /** Says nothing on its own, but may be part of a name: "at home", "home cinema". */
  idle: `home|house|room|rooms|place|places|storage|year|month|date|dates|time|period|day|days|new|old|brand,
    top|best|most|more|less|than|range|bracket|mark|piece|pieces|device|devices|valuables|assets|goods|gear|equipment|kind|kinds|type|types,
    price|prices|amount|money|total|expiry|expiration|expirations|end|ends|coming|come|comes|status|cover|coverage,
    when|since|then|so|else|ago|here|around|away|out|off|up|down|back|over|one|lot|lots|many|much|list|show|find,
    might|may|could|should|can|must|happen|happens|seem|seems|think|know|like|want|see|get|gets|getting|gotten,
    lose|loses|losing|keeping|storing|holding|dating|dated|living|staying|stay|stays|sit|sits|lie|lies|found|held|housed|situated,
    manufacturer|manufacturers|factory|extended|info|information|details|data|field|proper|actual|whole|entire,
    probably|roughly|definitely|officially|legally|fully|even|too|today|nowadays|available|present|current|registered, ${COMMON_WORDS}`,
  /** Adds nothing after a category's or a place's name: "camping gear". */
  afterName: `${THINGS}|gear|equipment|supplies|goods|category|section|contents|inventory|products|devices|pieces`,
  not: `${NOT}|without|wo|non|neither|nor|except|excluding|exclude|ignoring|besides|outside|minus|zero|sans,
    w o, no longer, yet to, other rooms|places? than, room|rooms|place|places other than, elsewhere than, out of, room|place but,
    not counting|including, leaving|leave out, apart|aside|away from, lacking|lack|lacks, ${THINGS}|all|anywhere|everywhere but`,
  /** Stands before or after what is lacking. */
  lacking: `missing|unknown|empty|blank|unset|none|unspecified|lost|need|needs|needing|needed, left blank|empty,
    ${NOT} been|yet? ${GIVEN}`,
  having: 'with|has|have|having|had|got|include|includes|including, carry|carries a|an',
  and: 'and|&|but|plus',
  or: 'or|either',
  placing: `in|inside|at|on|within|into|under|of of? the|my|our? category|location|room|place?,
    category|location is|=?`,
  making: 'by|brand|make the? brand? is|=?, made|manufactured|built by, from the? brand',
  from: 'from the|my|our?',
  category: 'category',
  set: 'set',
  auxiliary: 'is|are|was|were|do|does|did|have|has',
  numbered: 'number|no|nr|num',
};

export const TOPICS = {
  value: 'worth|value|values|valued|valuation, current|estimated|market|in value',
  purchasePrice: `${PAID}|price|prices|priced, purchase|buying|original price|prices|cost, set me|us back,
    in price, price tag|tags, shell|shelled|fork|forked|splash|splashed out`,
  purchaseDate: `bought|buy|purchased|purchase|purchases|acquired|ordered|obtained|buys|brought|acquisitions,
    purchase date|dates, date of? purchase|purchased|bought, picked up`,
  added: 'added|add|entered|created|logged|recorded|catalogued|cataloged, date added',
  warranty: `${WARRANTY} cover|coverage|period|window|date?, ${WARRANTY} end date|dates,
    manufacturer|manufacturers|factory|extended ${WARRANTY}`,
  expiry: 'expiry|expiration date|dates?, use|sell|best by|before date|dates?, shelf life',
  contract: 'contract|contracts|subscription|subscriptions|lease|leases date?, contract end date',
  loan: 'loan|loans, due back',
  lentTo: 'lent|lend|lended|loaned|borrowed|borrow out? to|by?, on loan to?, out on loan to?',
  deadline: 'deadline|deadlines, due|end date|dates',
  photo: 'photo|photos|picture|pictures|image|images|pic|pics|photograph|photographs|photographed',
  invoice:
    'receipt|receipts|invoice|invoices|bill|bills|reciept|reciepts, proof|proofs|bill|bills of purchase|sale, purchase|sales|store receipt|receipts|invoice',
  location:
    'location|locations|place|room|home|spot|anywhere|somewhere|whereabouts|placed|located, put away',
  category: 'category|categories|categorized|categorised',
  brand: 'brand|brands|manufacturer|maker',
};

/** A topic and its lack in one word. */
export const LACKS = {
  location: 'unplaced|unlocated|unassigned|nowhere|homeless|locationless, dont know where',
  category: 'uncategorized|uncategorised|unclassified|unsorted',
  photo: 'unphotographed|photoless',
  invoice: 'receiptless|unreceipted',
  brand: 'unbranded',
  value: 'unvalued',
  purchasePrice: 'unpriced',
};

/** What became of a thing that is no longer owned. */
export const PARTINGS = {
  sold: 'sold, i|we sell',
  givenAway: 'donated, i|we donate, given|gave|give away',
  lost: 'lost|stolen, i|we lose',
  thrownOut: 'binned|discarded|scrapped|trashed, thrown|threw|throw|tossed|chucked out|away',
  any: `no longer mine|ours|own|owned, ${NOT} mine|ours|own anymore, got|get|gotten rid of, disposed|dispose of`,
};

/** What a deadline does. */
export const STATES = {
  ending: `end|ends|ending|finish|finishes|finishing|lapse|lapses|lapsing|renew|renews|renewing|due|up,
    run|runs|running out, up|due for renewal`,
  ended: `ended|lapsed|finished|passed|elapsed, ran out,
    has|have|already already? run out`,
  over: `over|past|void|off|beyond|gone|out, in the past`,
  running: `under|in|within|on a|the|its|their?, protected by|under?, in force|effect,
    valid|active|current|running|ongoing|live|good|ok|okay|left|remaining|applies`,
  expiring:
    'expire|expires|expiring|spoil|spoils|spoiling, go|goes|going off|bad, go|goes|going out of date, use|eat up, need|needs using|eating up?',
  expired: `expired|spoiled|spoilt|outdated, out of date, gone|went off|bad, past its|their|the? date`,
  covered: 'covered|warranted|warrantied|guaranteed by|under?',
  uncovered: `out|outside of? the|its|their? ${WARRANTY}, no more ${WARRANTY}, warranty|guarantee run out,
    ${WARRANTY} is|are up`,
  overdue: 'overdue, past due',
  unexpired: 'unexpired, in date, still good|fresh',
};

export const AMOUNTS = {
  more: `over|above|exceeding|exceeds|exceed|>|>=|≥|min|minimum|from|beyond|upwards|north of?, at least,
    more|greater|higher|dearer|pricier|costlier|bigger|larger|longer than|then, more ${DEAR} than, in excess of,
    starting at|from, greater|more than or equal to, equal to or greater|more than`,
  less: `under|below|beneath|<|<=|≤|max|maximum|upto|sub|within of?, at most, up to,
    less|lower|cheaper|smaller|fewer than|then, less ${DEAR} than, less than or equal to, equal to or less than`,
  orMore: '+|plus|upwards|minimum|min, or|and|& more|over|above|up|higher|greater|upwards|dearer',
  orLess: 'max|maximum|tops, at most, or|and|& less|under|below|lower|cheaper|down',
  between: 'between|from|btw|within|ranging from|between?, in the? range|region of?',
  to: 'to|-|–|through|thru|until|till',
  paidFor: 'for, bought|purchased at',
  around: 'around|about|roughly|approximately|approx',
  currency: `dollar|dollars|buck|bucks|usd|euro|euros|eur|pound|pounds|quid|gbp|chf|franc|francs|kr,
    kronor|kroner|sek|nok|dkk|yen|jpy|rupees|rs|inr|cad|aud|nzd|pln|zl|pesos|rand`,
  /** A number before one of these is no amount. */
  measure: `mm|cm|m|km|meter|meters|metre|metres|inch|inches|ft|foot|feet|g|kg|lb|lbs|oz|ml|l|litre|litres,
    liter|liters|gallon|gallons|mb|gb|tb|v|volt|volts|watt|watts|mah|hz|mhz|ghz|mp|pcs|pieces|pack|pages|sheets`,
};

const numbering = (words: string, first: number, step: number): [string, number][] =>
  words.split(' ').map((word, index) => [word, first + index * step]);

export const NUMBER_WORDS = new Map([
  ...numbering('one two three four five six seven eight nine ten eleven twelve', 1, 1),
  ...numbering('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...numbering('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
]);
export const MULTIPLES = { 100: 'hundred', 1000: 'thousand|grand|k', 1000000: 'million' };
export const VAGUE_COUNTS = { 1: 'a|an', 2: 'couple of?, a couple of?', 3: 'few, a few' };

export const TIMES = {
  soon: `soon|shortly|upcoming|imminent|nearly|almost|approaching|nearing|near, about|close to, coming up,
    on the verge|brink of, in the near future, before long, any day now`,
  recently: 'recently|lately|recent|newly',
  during: 'in|during|from|on|of|for|dated|throughout|within, back|sometime|earlier|later in?',
  spanning: 'in|within|over|during|for|from|inside',
  article: 'the',
  ahead: 'next|coming|following|upcoming',
  behind: 'last|past|previous',
  ago: 'ago|old|back',
  older: 'older than',
  newer: 'newer|younger than',
  ordinal: 'of',
  yearBeforeLast: 'year before last, the year before last',
  named: 'year|month of?, the year|month of?',
  orLater: 'onwards|onward|+, or|and later|after|newer|since',
  orEarlier: 'or|and earlier|before|older',
};

export const BOUNDS = {
  before: 'before|pre, prior to, earlier|older than',
  after: 'after|post, later|newer than',
  since: 'since|starting the? start|beginning? of?, in|on or after',
  until: 'until|till|by|through, up until|to, in|on or before, before|by|until the? end of',
};

export const UNITS = {
  day: 'day|days',
  week: 'week|weeks|wk|wks',
  month: 'month|months|mo|mos, calendar month',
  year: 'year|years|yr|yrs, calendar year',
};
export const OFFSETS = {
  [-1]: 'last|previous, the previous|prior',
  0: 'this|current|the, the current',
  1: 'next',
};
export const NEAR_DAYS = { [-1]: 'yesterday', 0: 'today|tonight', 1: 'tomorrow' };
export const MONTHS = {
  '01': 'january|jan',
  '02': 'february|feb',
  '03': 'march|mar',
  '04': 'april|apr',
  '05': 'may',
  '06': 'june|jun',
  '07': 'july|jul',
  '08': 'august|aug',
  '09': 'september|sep|sept',
  '10': 'october|oct',
  '11': 'november|nov',
  '12': 'december|dec',
};

export const RANKINGS = {
  dearest: `most ${DEAR}, most to least ${DEAR}, priciest|dearest|costliest|expensive|valuable|pricey, worth the? most,
    highest|greatest|top|high|biggest|largest in? value|valued|worth, high|highest to low|lowest value?, big ticket`,
  cheapest: `least ${DEAR}, least|cheapest to most ${DEAR}, cheapest|cheap|inexpensive, worth the? least,
    lowest|low|smallest value|valued|worth, low|lowest to high|highest value?`,
  paidMost: `${PAID} me|us? the? most, highest|top purchase? price|priced|cost, big|biggest|large|largest|major purchase|purchases`,
  paidLeast: `${PAID} me|us? the? least, lowest purchase? price|priced|cost`,
  newest: 'newest|latest, most recent|recently',
  oldest: 'oldest|earliest',
  alphabetical: 'alphabetical|alphabetically order?, a to? z',
};

export const ORDERING = {
  top: 'top, my|our|the top',
  first: 'first',
  soonest: 'first|next|soonest, the soonest',
  by: 'by, sort|sorted|order|ordered|rank|ranked|arranged by|on, in order of',
};
export const SORT_KEYS = {
  name: 'name|title',
  value: TOPICS.value,
  purchasePrice: TOPICS.purchasePrice,
  purchaseDate: `${TOPICS.purchaseDate}, date|age`,
  added: TOPICS.added,
  deadline: `${TOPICS.deadline}, ${TOPICS.expiry}, ${TOPICS.warranty}, next deadline`,
};
export const DIRECTIONS = {
  ascending:
    'ascending|asc|increasing, low|lowest to high|highest, lowest|oldest|cheapest first, a to? z',
  descending:
    'descending|desc|decreasing, high|highest to low|lowest, highest|newest first, z to? a',
};

/** Names that owners give to the same category. */
export const CATEGORY_NAMES = [
  'jewellery jewelry jewelery jewels',
  'clothing clothes apparel garments',
  'electronics gadgets gadget tech electricals',
  'food groceries',
  'medicine medication medications meds',
  'documents papers paperwork',
  'kids children childrens',
  'furniture furnishings',
  'decor decorations decoration',
  'garden gardening',
  'sports sporting',
];
