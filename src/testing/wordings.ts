/** Ways to ask each question, parted by semicolons, under the chips that say it. Model-labelled. */
export const WORDINGS: Record<string, string> = {
  'No question': `drill; cordless drill; makita; tools; garage tools; office chair; photo album; end table;
    over ear headphones; non stick pan; chanel no 5; calendar 2021; lens 18-55; 3 in 1 oil; warranty card;
    under armour shirt; monitor over 27 inch; usb a to usb c; can opener; price gun; first aid kit; box 99;
    active speaker; tools over; black and decker; place mats; may flowers; lord of the rings; the; my;
    $10 gift card; 10 pound dumbbell; rs-232 cable; latest iphone; go pro; i pad; us adapter; pull up bar;
    in ear headphones; left glove; lost keys; lounge; loft`,
  Everything: 'what do I own; show me everything; where is the',
  '“drill”': `where is the drill; where's my drill?; Where’s the drill; wheres the drill; where did I put the drill;
    where do we keep the drill; where have I left my drill; where can I find the drill; find drill; find me a drill;
    do I have a drill?; do we own a drill; have I got a drill; do I already have a drill; is there a drill anywhere;
    search for drill; I'm looking for my drill; show me the drill; can you tell me where the drill is; my drill;
    locate the drill please; where is the drill stored; I can't find my drill; i need a drill; got a drill?;
    where is the drill I bought; help me find the drill; where on earth is the drill; do I still have the drill;
    where'd I put my drill; where do I have the drill; where is the drill kept?; where would I find the drill;
    do I happen to have a drill; have we got any drill; any idea where the drill is;
    which box is the drill in; which room has the drill; what box did I put the drill in;
    where is my drill located; location of the drill; find the drill for me;
    do I have a drill at home; where are we keeping the drill; where might the drill be; did I buy a drill; where did the drill go; don't I have a drill somewhere; drill, where is it?;
    I'm trying to find the drill; what happened to the drill; drill location; drill where; remind me where the drill is;
    where do I usually keep the drill; can't remember where I put the drill; I forgot where the drill is; need a drill;
    track down my drill; where was the drill last seen; where the hell is the drill; I lost my drill; who has my drill;
    where should I look for the drill; anyone know where the drill is; where did my wife put the drill`,
  '“go pro”': 'where is my go pro',
  '“US adapter”': 'do I have a US adapter',
  '“usb-a cable”': 'do I have a usb-a cable',
  '“vitamin a”': 'do we have vitamin a; are we out of vitamin a',
  '“chicken run” · Value $100 or more': 'chicken run over 100',
  '“will”': 'where is my will; do I have a will?',
  '“hdmi cable”': 'do I have an hdmi cable?; any hdmi cable; do I own any hdmi cable',
  '“can opener”': 'where is the can opener; find can opener; can you find my can opener',
  '“office chair”': 'where is the office chair; do I have an office chair',
  '“camping stove”': 'find my camping stove',
  '“photo albums”': 'where are the photo albums; do I have any photo albums',
  '“USB-C charger”': 'where is my USB-C charger?',
  '“wardrobe”': 'where is the wardrobe',
  '“drill” · In Garage':
    'drill in the garage; is there a drill in the garage; find the drill in my garage',

  'Value $1,000 or more': `over 1000; over $1,000; above 1000; more than 1000; worth more than 1000; >1000; >= 1000;
    1000+; $1000 or more; 1000 and up; at least 1000; over 1k; over a thousand; over a grand; over 1 000;
    everything worth over 1000 dollars; what is worth more than one thousand; items valued above 1000;
    value > 1000; things with a value of at least 1000; anything exceeding 1000; no less than 1000;
    what do I own that's worth over 1000?; which of my things are worth 1000 or more; value greater than 1000; stuff worth 1000 plus; worth upwards of 1000; over USD 1000; over 1,000.00;
    more than $1k; things over 1000$; what's worth more than $1,000 each; anything pricier than 1000;
    1000 or higher; what have I got over 1000; valuables over 1000; over1000; worth over 1000 today`,
  'Tools · Value $100 or more': `tools over 100; tools above $100; Tools worth more than 100; tools > 100;
    which tools are worth over 100; show me all my tools over 100 bucks; over 100 tools; tools 100+;
    tools that are more expensive than 100; tools valued at 100 or more; tool over 100€; tools from 100;
    any tools worth at least a hundred dollars?; over 100 in tools; how many tools over 100 do I have;
    tools with value over 100; tools whose value exceeds 100; list tools that are above 100 euros;
    do I have any tools over 100; are there tools worth over 100; tools (over $100); tools: over 100;
    category tools value over 100; my tools north of 100; tools that are 100 or more; tools that run over 100;
    tools above the 100 mark; tools that exceed 100 in value; an overview of tools of mine over 100`,
  'Value $200 or less · Brand is “Makita”': `makita under 200; Makita below $200; makita less than 200;
    makita stuff cheaper than 200; anything by makita under 200; makita <200; makita up to 200; under 200 makita;
    things from Makita worth 200 or less; makita not more than 200; makita items not worth more than 200;
    makita worth no more than 200; brand makita max 200; made by makita and at most 200`,
  '“makita drill” · Value $200 or less': 'makita drill under 200',
  '“wardrobe” · Value $500 or less': 'wardrobe under 500',
  '“socket set” · Value $50 or less': 'socket set under 50',
  'Value $50 or less · Brand is “Black & Decker”':
    'black and decker under 50; Black & Decker under 50',
  'Value $50 or less · Brand is “Under Armour”': 'under armour under 50',
  'Furniture · Brand is “Ikea”': 'furniture from ikea; furniture by Ikea; show ikea furniture',
  'Electronics · In Office · Value $400 or less': `electronics in the office under $400; office electronics below 400;
    electronics under 400 in the office; what electronics do I have in my office that are worth less than 400`,
  'Value $700 to $1,000': `worth between 700 and 1000; between $700 and $1,000; from 700 to 1000; worth 700-1000;
    $700-$1000; value 700 to 1000; over 700 and under 1000; more than 700 but less than 1000; 700 - 1000 dollars;
    valued between 1000 and 700; in the range 700 to 1k; in the 700-1000 range`,
  'Tools · Value $50 to $100': 'tools 50-100; tools 50 to 100; tools between fifty and a hundred',
  'Purchase price $1,500 or more': `paid more than 1500; paid over $1,500; cost more than 1500; costing over 1.5k;
    things I paid more than 1500 for; what did I pay over 1500 for; what cost me more than 1500; price above 1500;
    purchase price over 1500; spent at least fifteen hundred; bought for more than 1500; purchased for over 1500;
    more than 1500 paid; items that set me back more than 1500; what have I spent more than 1500 on;
    purchase price greater than 1500; which items cost over $1500 to buy; that cost 1500 or more;
    cost over 1500 new; price paid above 1500; I spent over 1500; paid 1500+;
    originally cost more than 1500; cost more than 1500 when new; bought at more than 1500`,
  'Purchase price $100 to $500':
    'cost between 100 and 500; paid over 100 and under 500; paid 100 to 500',
  'Value $500 or less · Purchase price $800 or more':
    'paid over 800 but worth under 500; cost more than 800, now worth less than 500',

  'Value $500 or more · Purchase date last year': `bought last year over 500; over 500 bought last year;
    purchased last year and worth more than 500; last year's purchases over 500; things from last year above $500;
    what did I buy last year that is worth over 500; got last year, over 500`,
  'Purchase date 2021-01-01 to 2021-12-31': `bought in 2021; purchased in 2021; bought 2021; 2021 purchases; from 2021;
    what did I buy in 2021?; things I got in 2021; acquired during 2021; purchases made in 2021; bought back in 2021;
    purchase date 2021; bought six years ago;
    bought in the year 2021; what was bought in 2021; everything purchased during 2021; stuff from 2021;
    purchase year 2021; items with a purchase date in 2021; purchases from 2021; purchases of 2021; in 2021;
    dating from 2021`,
  'Purchase date 2026-03-01 to 2026-03-31': `bought in march 2026; purchased Mar 2026; bought in March of 2026;
    bought last march; bought in march; bought in march last year; bought 03/2026; bought 2026-03; march 2026 purchases;
    what did I buy in March, 2026; purchased during march 2026; from march 2026;
    bought 2026 march`,
  'Purchase date 2026-03-21 to 2026-03-21':
    'bought on 21 march 2026; bought March 21st, 2026; bought 2026-03-21',
  'Purchase date last month': `bought last month; what did we purchase last month; last month's purchases;
    things I got last month; bought the previous month; bought a month ago`,
  'Purchase date 2025-01-01 to 2025-12-31': 'bought the year before last',
  'Purchase date this year':
    'bought this year; purchased earlier this year; bought so far this year; new this year',
  'Purchase date 2018-12-31 or earlier': `bought before 2019; purchased prior to 2019; pre-2019; older than 2019;
    bought earlier than 2019; bought in 2018 or earlier; things from before 2019; not bought since 2019;
    owned since before 2019; what did I buy before 2019; purchase date before 2019; bought up to 2018;
    bought until 2018; acquired before the year 2019; bought before january 2019; pre 2019 purchases`,
  'Purchase date 2025-01-01 or later':
    'bought after 2024; bought since 2025; from 2025 onwards; bought in 2025 or later',
  'Purchase date 2019-01-01 to 2021-12-31': `bought between 2019 and 2021; purchased 2019-2021; from 2019 to 2021;
    bought after 2018 and before 2022`,
  'Purchase date 2025-03-01 to 2025-06-30':
    'bought between march and june 2025; bought from march 2025 to june 2025',
  'Purchase date in the last 90 days': `bought in the last 90 days; bought in the past three months;
    purchased within the last 3 months; bought less than 3 months ago; bought over the last few months`,
  'Purchase date in the last 365 days':
    'bought in the past year; bought in the last 12 months; less than a year old',
  'Purchase date in the last 30 days':
    'bought recently; recent purchases; recently purchased; bought in the last month',
  'Electronics · Purchase date 2022-01-06 or earlier': `electronics older than 5 years; electronics more than five years old;
    electronics bought over 5 years ago`,
  'Date added this month': 'added this month; what did I add this month',
  'Date added today': 'added today',
  '“end table” · Purchase date last year': 'end table bought last year',

  'Appliances · Warranty not yet ended': `appliances under warranty; appliances still under warranty;
    appliances in warranty; which appliances are still covered by warranty?; appliances with a warranty;
    appliances with a valid warranty; appliances with active guarantee; appliances that still have warranty;
    appliances whose warranty hasn't expired; appliances with warranty left; appliances warranty still valid;
    appliances where the warranty has not run out yet; appliances still covered; in-warranty appliances;
    appliances with unexpired warranty; appliances covered under warranty; appliance warranty not ended;
    appliances that are under guarantee; appliances within warranty; appliances with warranty remaining;
    which appliances have warranty; appliances with a current warranty;
    appliances whose warranty is still running; appliances within their warranty period;
    appliances not out of warranty; warranted appliances; appliances with warranty cover;
    is any appliance still under warranty; appliances with warranty not expired;
    appliances whose warranty has not yet ended; appliances under manufacturer warranty; covered appliances;
    appliances still guaranteed`,
  'Warranty within 30 days': `warranty ends soon; warranty ending soon; warranties expiring soon; expiring warranties;
    warranty about to expire; which warranties run out soon?; guarantee runs out soon; warranty ends within 30 days;
    warranty expires in the next 30 days; warranties ending within a month; warranty almost up; soon out of warranty;
    warranty nearly over; less than 30 days of warranty left; soon to expire warranties; warranty ends in 30 days;
    items whose warranty is going to end soon; warranty due soon; what goes out of warranty soon;
    warranties that end soon; warranty running out; warranty is about to run out; whose warranty expires soon;
    warranties close to expiring; warranty near expiry; warranties nearing their end;
    warranty coming to an end; upcoming warranty expirations; warranty ends in the next month;
    warranties due to expire; warranty expiry soon; warranty will expire shortly;
    warranty ending in the coming 30 days; warranty almost expired; ending soon warranty;
    warranty ends in less than a month; warranty expiring within thirty days`,
  'Warranty already past': `warranty expired; expired warranties; out of warranty; warranty has ended; warranty is over;
    no longer under warranty; not under warranty; warranty ran out; warranty has run out; lapsed guarantee;
    things with an expired warranty; what's out of warranty?; past warranty; warranty no longer valid;
    not covered by warranty anymore; items whose warranties have already expired;
    warranty ended; warranties that have lapsed; guarantee has expired; outside warranty; outside of warranty;
    warranty is up; no warranty left; no longer covered; warranty gone; past their warranty;
    warranty finished; warranty already over; which items are no longer in warranty; off warranty;
    warranty in the past; warranty run out; no more warranty`,
  'Warranty next month':
    'warranty ends next month; warranties expiring next month; next month warranty ends',
  'Warranty this year': 'warranty ends this year; which warranties run out this year',
  'Warranty last year': 'warranty expired last year',
  'Warranty 2028-01-01 to 2028-12-31': 'warranty ends in 2028',
  'Warranty 2027-03-01 to 2027-03-31': 'warranty ends in march',
  'Value $500 or less · Warranty not yet ended':
    'under warranty under 500; under 500 and under warranty',
  'Warranty not yet ended · Purchase date last year':
    'bought last year and still under warranty; under warranty bought last year',
  'In Kitchen · Warranty not yet ended':
    'under warranty in the kitchen; what in the kitchen is still under warranty',
  'Electronics · Warranty not set': 'electronics with no warranty; electronics without a warranty',
  'Food · Expiry already past': `expired food; food that has expired; out of date food; food that's gone off;
    which food is expired?; food past its date; food past its expiry date; food past the best before date;
    expired groceries; do I have any expired food; what food has gone bad;
    food expired; food that is out of date; food past expiry; food past its use-by date; spoiled food;
    food that went bad; is any food expired; food that's past its expiration date; food already expired; food beyond its best before`,
  'Food · Expiry within 30 days':
    'food expiring soon; food about to expire; food that goes off soon; expiring food',
  'Food · Expiry within 7 days':
    'food expiring this week; food that expires within a week; food expiring in the next 7 days',
  'Food · Expiry not yet ended':
    "food that hasn't expired; food not expired; unexpired food; food still in date",
  'Contract within 30 days':
    'contracts ending soon; contract ends soon; subscriptions up for renewal; expiring contracts',
  'Deadline within 30 days':
    'due soon; upcoming deadlines; what ends soon; deadlines in the next 30 days',

  'Lent out': 'lent out; on loan; what have I lent; what is out on loan; things I loaned out',
  'Not lent': 'not lent out; things not on loan',
  'Tools · Lent out': 'tools on loan; lent tools',
  '“Anna” · Lent out': 'lent to Anna; what did I lend to Anna?; what has Anna borrowed',
  '“drill” · Lent out': 'who borrowed my drill; who did I lend the drill to',
  Sold: 'sold; what did I sell; things we have sold; sold items',
  'Tools · Lost or stolen':
    'stolen tools; tools I lost; lost or stolen tools; which tools were stolen',
  'Lost or stolen': 'what have I lost; what did we lose; lost things',
  'Given away or Thrown out': 'given away or thrown out; donated or binned',
  'No longer mine': 'no longer mine; what do I no longer own; what did I get rid of',
  '“bike” · Sold': 'did I sell the bike',
  '“last year” · Sold': 'sold last year',
  'Purchase date 2023-01-01 to 2024-12-31': 'bought in 2023 or 2024; bought in 2024 and 2023',
  '“or 2024” · Purchase date 2021-01-01 to 2021-12-31': 'bought in 2021 or 2024',
  'Furniture · Location other than Attic': `furniture not in the loft;
    furniture not counting the attic; furniture, leaving out the loft`,
  'Loan this month': 'due back this month',
  'Loan already past': 'overdue loans',
  'No location': `no location; without a location; items with no location; things that have no location;
    location not set; missing location; location missing; unplaced; unknown location; what has no location?;
    items that don't have a location; no location set; not in any location; location is empty; without a place;
    not assigned to a room; things I haven't put anywhere; no location assigned yet; not put away; not stored anywhere;
    location unknown; items without location; things with no place; no location given; not located;
    items not assigned a location; location not specified; where location is missing;
    which things lack a location; things that aren't anywhere; location: none; not in a room;
    items with an empty location; no storage location; has no home; not placed anywhere; without any location;
    no assigned location; items that haven't been given a location; nowhere`,
  'No category':
    'no category; uncategorized; uncategorised items; not categorized; items missing a category',
  'Jewellery · No invoice': `jewellery with no receipt; jewelry without receipts; jewellery without an invoice;
    jewellery missing a receipt; which jewellery has no receipt?; jewellery no invoice; no receipt jewellery;
    jewellery I don't have a receipt for; jewellery lacking proof of purchase; jewellery where the receipt is missing;
    jewellery that doesn't have an invoice attached; jewellery w/o receipt; missing receipts for jewellery;
    jewellery without a receipt on file; jewellery with missing receipts; jewellery with no invoices;
    receiptless jewellery; jewellery for which I have no receipt; what jewellery is missing its invoice;
    jewellery that lacks a receipt; no invoice for jewellery; jewellery, receipt missing;
    jewellery pieces without proof of purchase; pieces of jewellery with no receipt;
    jewellery without a purchase receipt`,
  'Tools · Has invoice':
    'tools with a receipt; tools that have invoices; which tools do I have receipts for',
  'No photo':
    'no photo; no photos; without pictures; items that need a photo; not photographed yet',
  'Value $100 or more · No photo · No invoice': `over 100 with no photo or receipt; over 100 with neither photo nor invoice;
    no photo, no receipt, worth over 100; without photo and receipt and value over 100`,
  'Has photo · No invoice': 'with a photo but no receipt; no receipt but with a photo',
  'No value': 'no value; items without a value',
  'No purchase price': 'no price; missing purchase price',
  'Purchase date not set': 'no purchase date; purchase date unknown',

  'Furniture · Location other than Bedroom': `furniture not in the bedroom; furniture outside the bedroom;
    furniture that isn't in the bedroom; furniture except bedroom; furniture outside of my bedroom;
    all furniture except in the bedroom; furniture anywhere but the bedroom; furniture other than in the bedroom;
    furniture not located in the bedroom; furniture excluding the bedroom; non-bedroom furniture;
    furniture everywhere except the bedroom;
    which furniture is not kept in the bedroom?; furniture in rooms other than the bedroom;
    furniture that is not in my bedroom; furniture not in bedroom; furniture apart from the bedroom;
    furniture but not in the bedroom; furniture not from the bedroom; furniture elsewhere than the bedroom;
    furniture except for the bedroom; furniture besides what's in the bedroom; furniture out of the bedroom;
    furniture, not bedroom; furniture in any room but the bedroom; not in the bedroom furniture;
    furniture that's somewhere other than the bedroom`,
  'Location other than Bedroom or Office':
    'not in the bedroom or the office; neither in the bedroom nor in the office',
  'In Garage or Attic': 'in the garage or the attic; things in the garage and attic',
  'Tools or Electronics · Value $100 or more':
    'tools or electronics over 100; tools and electronics over 100',
  'Category other than Tools · In Garage':
    'everything in the garage except tools; in the garage but not tools',
  'Appliances · In Kitchen · Value $500 or more': 'kitchen appliances over 500',
  '“garden tools” · Value $100 or more': 'garden tools over 100',
  'Camping · Value $100 or less': 'camping gear under 100; camping equipment below 100',
  'Health & beauty · Expiry already past': 'expired health and beauty',
  'Photos · Value $100 or more': 'photos over 100',
  'In Garage › Box 7': `box 7; Box7; box #7; box seven; box no. 7; what is in box 7; what's in Box 7?; in box 7;
    contents of box 7; box 7 contents; show me box 7; what do I have in box 7; everything inside box 7;
    what did I put in box 7; what does box 7 contain; garage box 7; Garage > Box 7; what's stored in box number 7;
    list the things in box 7; what is in box 7 in the garage;
    whats inside box 7; what have I got in box 7; items in box 7; what is kept in box 7;
    box 7 items; show box 7; what's packed in box 7; tell me what is in box 7; what all is in box 7; box 7?;
    what else is in box 7; look in box 7; box 7 what's inside`,
  'In Attic › Box 1 or Garage › Box 1': 'box 1; what is in box 1',
  'In Attic › Box 1': 'attic box 1; box 1 in the attic; Attic › Box 1',
  'In Under stairs': 'under stairs; what is in under stairs; what is under the stairs',
  'In Küche': 'küche; kueche; what is in the KUCHE',
  'In Kid’s room': "kids room; what's in the kid's room",
  'In Living room':
    'livingroom; living room stuff; things in the living room; what is in the lounge; sitting room inventory',

  'Electronics · Value: High to low': `most expensive electronics; my most valuable electronics; priciest electronics;
    what are my most expensive electronics?; electronics by value; electronics sorted by value; highest value electronics;
    top 5 most expensive electronics; which electronics are worth the most; electronics, most expensive first;
    dearest electronic item; the three most valuable gadgets; electronics by value high to low;
    what's my most expensive piece of electronics; costliest electronics; electronics with the highest value;
    electronics from most to least expensive; electronics ordered by value descending;
    top electronics by value; most valuable electronic device; the most expensive thing in electronics;
    electronics worth most; highest-valued electronics;
    top 3 electronics by value`,
  'Tools · Value: Low to high':
    'cheapest tools; least expensive tool; tools by value ascending; tools cheapest first',
  'Purchase price: High to low':
    'what did I pay the most for; what cost the most; sorted by price; biggest purchases',
  'Furniture · Purchase date: Earliest first': 'oldest furniture; furniture oldest first',
  'Purchase date: Latest first': 'latest purchases; most recently bought; newest things',
  'Date added: Latest first': 'most recently added; sort by date added',
  'Books · Name: A to Z': 'books by name; books in alphabetical order; books a-z',
  '“tv” · Purchase date: Latest first': 'when did I buy the tv',
  '“tv” · Purchase price: High to low': 'how much did I pay for the tv?; how much did the tv cost',
  '“tv” · Next deadline: Earliest first':
    'when does the tv warranty end; when does the warranty on my tv expire',
};

export const splitWordings = (wordings: string): string[] => wordings.split(/;\s+/);
