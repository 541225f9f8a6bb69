import type { Phrases } from './shapes';

// A question gets an everyday answer only if every word in it is here, in the guide or the requests, or
// among the commonest English words. Add no word that could tell of harm: an unknown word is what
// sends a member to the vet.

/** The commonest English words count as harmless, but for these and for those in the lists of harm. */
export const WORRYING_WORDS: Phrases = `abuse, affect, alive, awake, balance, bend, bent, bizarre, blank, bottom, bug, circulation, compulsory, condition, consumption, crisis, critical, cure,
  damage, death, liquid, chest, neck, limb, spine, rib, pushing, desperate, died, disappear, disaster, drastic, drew, examine, fail, failure, fatal, felt, fire, float, flow, force, frequent, function, gas, grave, growth, gun,
  hang, horrible, impact, inability, incident, injure, irritate, kill, lack, lain, loss, mass, metal, motion, movement, mysterious, nasty, numb, object, odd, patch, peculiar, poor,
  pressure, prone, rapidly, reaction, recover, reluctant, response, sensitive, serious, sharp, shoot, sight, spread, stable, state, strange, survive, suspect, suspicion, threat,
  treatment, unusual, upset, vision, vital, weapon, weird, wrong`;

/** A question that names one of these is everyday only if its answer is about that very thing. */
export const BODY_WORDS: Phrases =
  'eye, ear, nose, mouth, tooth, teeth, tail, leg, paw, face, skin, belly, body, head, voice, poo, pee';

const GRAMMAR: Phrases = `i, me, we, us, you, he, him, she, it, they, them, this, that, these, those, there, here, mine, ours, hers, myself, itself, himself, herself, id, lets,
  and, or, but, if, then, than, because, as, while, when, whenever, where, wherever, until, till, unless, though, although, whether, either, neither, nor, not, no, yes, yeah, yep, nope,
  in, on, at, to, for, from, with, without, within, by, about, around, round, over, under, up, down, out, off, into, onto, through, across, along, past, between, behind, beside, next, near, toward, towards,
  before, after, during, since, against, away, back, together, apart, per, via, like, instead, except, plus, vs, versus, etc, eg, re, regarding, aka,
  can, could, should, would, will, shall, may, might, must, ought, have, do, doing, done, gonna, wanna, gotta, supposed, able, used,
  what, which, who, whose, why, how, whatever, much, many, more, most, less, least, few, fewer, little, lot, lots, loads, plenty, enough, several, couple, both, each, every, other, another, same, such, only, just,
  something, anything, everything, nothing, someone, anyone, everyone, nobody, somebody, anybody, everybody, somewhere, anywhere, everywhere, else, thing, stuff, way, kind, sort, type, part, rest,
  always, usually, normally, often, sometimes, ever, again, already, yet, soon, now, once, twice, daily, weekly, monthly, yearly, regularly, constantly, finally, currently, recently, lately, anymore, ago, straight,
  maybe, perhaps, probably, definitely, exactly, roughly, approx, approximately, about, almost, nearly, mostly, mainly, especially, ideally, preferably, hopefully, basically, honestly, generally, typically, totally,
  completely, absolutely, somewhat, rather, pretty, super, properly, easily, safely, gently, calmly, nicely, slowly, quickly, happily, well, anyway, however, btw, lol, haha, hmm, um, oh, ah, ugh, wow, yay, sorry, mate, guys, asap, idk, tbh, rn, ish, x`;

const TIME_AND_NUMBER: Phrases = `zero, one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, fifteen, twenty, thirty, forty, fifty, sixty, hundred, half, quarter, double, first, second, third, last, single,
  time, minute, hour, day, week, fortnight, month, mo, year, today, todays, tonight, tomorrow, yesterday, morning, noon, midday, lunchtime, afternoon, evening, night, nighttime, midnight, overnight, bedtime, daytime, dinnertime, mealtime,
  weekend, weekday, monday, tuesday, wednesday, thursday, friday, saturday, sunday, sat, sun, early, earlier, late, later, moment, pm, oclock, spring, summer, autumn, fall, winter, season,
  january, february, march, april, june, july, august, september, october, november, december, christmas, xmas, halloween, easter, eve, nye, holiday, vacation, birthday,
  km, kms, kilometre, kilometer, metre, meter, m, k, mile, mi, kg, kilo, lb, lbs, pound, gram, g, cup, inch, cm, litre, liter, degree, c, f, celsius, fahrenheit, percent, star, amount, number, total, average, max, maximum, minimum, limit, level, rule, th, st, nd, rd`;

const DOING: Phrases = `go, goes, went, gone, going, come, came, get, got, getting, gotten, give, gave, given, take, took, taken, make, made, put, keep, kept, let, leave, left, bring, brought, use, try, tried, start, begin, began, stop, end, finish, continue,
  want, need, like, love, enjoy, prefer, hate, dislike, wish, hope, fancy, feel, think, thought, know, knew, wonder, guess, mean, understand, learn, learnt, remember, forget, forgot, remind, decide, choose, pick, consider, expect, seem, mind, care, matter, worry,
  say, said, tell, told, ask, answer, explain, talk, speak, call, hear, heard, listen, see, saw, seen, look, watch, notice, show, check, read, write, list, count, measure, weigh, compare, search, track, record, log, book, order, pay, cost, spend, afford, save, share, send,
  help, assist, approach, work, manage, handle, deal, cope, fix, sort, solve, improve, reduce, increase, change, switch, swap, replace, add, mix, remove, avoid, prevent, discourage, encourage, allow, ignore, reward, praise, punish, correct, practise, practice, build, set, prepare, plan, arrange, organise,
  live, stay, move, visit, meet, met, join, arrive, return, head out, heading, pass, cross, follow, wait, sit, stand, lie, lay, rest, relax, chill, settle, calm, wake, woke, run, ran, jog, walk, wander, explore, climb, ride, drive, fly, travel, carry, hold, lift, pull, push, throw, catch, chase, drop, grab, steal, turn, roll, spin,
  open, close, shut, lock, wear, dress, wash, clean, dry, wipe, rinse, soak, fill, pour, cook, bake, boil, heat, warm, cool, freeze, frozen, store, serve, feed, eat, drink, taste, smell, sniff, lick, chew, touch, pet, cuddle, hug, kiss, greet, play, act, behave, happen, become, grow, last, suit, reach, tire, bother, annoy, complain,
  clip, snip, grind, file, dry off, towel, pee on cue, ring, knock, howl at, yank, tug, tow, zigzag, pester, nag, mob, harass, hog, hoard, pounce, nudge, sulk, wiggle, flop down, sneak, dash, stroll, trot, cycle, splash, scrub, condition hair, detach, crawl, tuck, cancel, upgrade, download, unsubscribe, overfeed, underfeed, overdo, alternate, ease, wean, desensitise, desensitize, reinforce, redirect, confuse him, ignore, nailed, smash goal, aim, crave, adore, despise, dread, regress, relapse, forgotten,
  buy, bought, sell, adopt, rescue, foster, own, rent, introduce, teach, taught, train, focus, respond, react, obey, refuse, insist, tend, quit, break, hang out, pop, drag, lunge, dart, bolt, rush, race, zoom, bounce, stare, beg, wag, hide, bury, ruin, destroy, shred, wreck, rip, tear, mess, spoil, entertain, occupy, distract, motivate, bond, trust, tolerate, accept, welcome, recommend, include, depend, require, provide, offer, maintain, achieve, complete, cover, skip, miss, lose, lost, win, won, meant, fed, sleep, slept, stopped, freak, flip, struggle, wrestle, supervise, separate, crate, scratch, wriggle, squirm, fuss, pack, park, sign, turn, wind, fit, leaves, rub, snuggle, nap, hop, pick up`;

const DESCRIBING: Phrases = `good, better, best, great, nice, lovely, fine, okay, decent, ideal, perfect, right, proper, correct, suitable, appropriate, normal, usual, regular, typical, common, standard, basic, simple, easy, easier, easiest, hard, harder, difficult, tricky, impossible, possible, necessary, important, useful, effective, worth, bad, worst, terrible, awful, rubbish, useless,
  big, bigger, biggest, large, larger, huge, giant, medium, small, smaller, tiny, mini, miniature, tall, short, shorter, long, longer, longest, wide, high, higher, low, lower, heavy, light, thick, thin, full, empty, whole, extra, flat, soft, tough, strong, sturdy, durable, gentle, loose, tight, fast, faster, fastest, quick, quickest, slow,
  new, old, older, young, younger, adult, grown, teenage, adolescent, male, female, current, previous, different, similar, various, favourite, favorite, special, particular, specific, general, real, sure, ready, free, busy, available, cheap, cheaper, cheapest, expensive, affordable, popular, top, rated, fancy, cosy, cozy, quiet, quieter, loud, noisy, crowded, peaceful, scenic, shady, green, local, public, private, close, closer, far, further, nearby, outside, outdoor, inside, indoor, upstairs, downstairs, front, abroad,
  hot, warm, cool, cold, chilly, freezing, wet, damp, dry, muddy, dirty, filthy, messy, clean, fresh, sunny, rainy, snowy, icy, windy, humid, dark, bright, boiling, scorching, pouring,
  gentler, calmer, warmer, cooler, colder, hotter, healthier, tastier, tasty, yummy, crunchy, chewy, squeaky, indestructible, waterproof, organic, lean, sweet, spare, dairy, upcoming, lazy, mellow, placid, feisty, bossy, pushy, vocal, skittish, unsure, insecure, stressed, stressful, overwhelming, exhausting, frustrating, insane, nuts, wild, mental, bonkers, berserk, ballistic, disgusting, gross, stinking, scruffy, shaggy, silky, awesome, brilliant, amazing, fab, fantastic,
  happy, glad, friendly, sociable, social, playful, active, energetic, hyper, bouncy, lively, lazy, calm, relaxed, tired, sleepy, bored, boring, fun, funny, cute, sweet, clever, smart, silly, naughty, cheeky, stubborn, greedy, hungry, starving, fussy, picky, shy, timid, nervous, anxious, scared, afraid, frightened, terrified, wary, clingy, needy, jealous, lonely, excited, excitable, overexcited, crazy, mad, obsessed, keen, interested, curious, comfortable, comfy, polite, rude, rough, annoying, embarrassing, alone, safe, healthy, natural, homemade, raw, plain, cooked, fluffy, curly, wiry, smooth, furry, hairy, haired, coated, faced, sized, black, brown, white, golden, mental, physical, positive, reliable, consistent, constant, nonstop, non, legal, illegal, wanting, okay, true, quality, recommended, overly, ridiculous, nightmare, honest, main, random, certain, total, entire`;

const THINGS: Phrases = `dog, puppy, pet, animal, boy, girl, breed, mix, cross, crossbreed, mongrel, litter, breeder, shelter, owner, name, age, size, weight, energy, personality, behaviour, behavior, habit, manners, routine, schedule, problem, issue, question, reason, idea, option, choice, method, technique, step, trick, secret, help, info, information, difference, benefit, example, chance, point, progress, goal, session, lesson, class, course, game, activity, exercise, attention, company, life, stage, phase, experience, mistake, price, money, budget, brand, product, gear, kit, equipment, essentials, supplies, item, stuff,
  people, person, man, men, woman, women, kid, child, children, toddler, baby, family, friend, partner, husband, wife, boyfriend, girlfriend, son, daughter, mum, mom, dad, parent, mother, father, sister, brother, grandma, grandkids, neighbour, neighbor, guest, visitor, stranger, human, postman, mailman, courier, delivery, jogger, runner, cyclist, landlord, roommate, flatmate, colleague, date, group, crowd,
  home, house, flat, apartment, condo, room, bedroom, kitchen, bathroom, living, lounge, hall, hallway, garage, balcony, garden, yard, backyard, lawn, patio, porch, fence, gate, door, doorway, doorbell, bell, window, wall, floor, carpet, rug, mat, stairs, sofa, couch, chair, table, counter, worktop, desk, furniture, bed, blanket, cushion, pillow, towel, curtain, bin, trash, box, basket, pen, playpen, cage, fridge, freezer, sink, tub, shower, hose, dryer, hairdryer, vacuum, hoover, tv, radio, music, phone, camera, remote, laptop, book, paper, tissue, cardboard, skirting, board, corner, flower, flowerbed, plant, tree, bush, mail, post, parcel,
  shoe, slipper, sock, boot, trainers, lace, clothes, trousers, jeans, sleeve, shirt, jumper, sweater, jacket, coat, bag, backpack, pocket, hand, finger, arm, ankle, feet, foot, toe, heel, lap, hair, fur, nail, brain,
  lead, collar, harness, toy, ball, tennis, frisbee, rope, stick, bone, bowl, dish, bottle, brush, comb, clipper, scissors, whistle, clicker, tag, kong, puzzle, food, meal, treat, snack, water, milk, diet, poo bag, toilet, potty, mud, dirt, sand, puddle, smell, noise, sound,
  street, road, pavement, sidewalk, path, trail, track, block, town, city, village, centre, center, downtown, neighbourhood, neighborhood, area, country, countryside, forest, hill, mountain, river, coast, seaside, sea, field, ground, grass, space, zone, place, spot, location, station, square, market, mall, supermarket, office, work, job, school, shift, meeting, party, wedding, event, trip, journey, outing, adventure, car, bus, bike, seat, seating, traffic, distance, direction, map, weather, rain, snow, wind, shade, air, temperature,
  bitch, pal, sofa, cupboard, drawer, shed, porch, lift, campus, tent, caravan, cabin, cottage, airbnb, airport, motorway, highway, petrol station, gas station, lamp, boat, canal, stream, pond, meadow, moor, playground, courtyard, terrace, crew, vibe, tip, hack, pointer, basics, beginner, newbie, pro, con, cue, lure, marker, leaf, leaves, twig, squeaker, plush, teddy, laundry, underwear, cable, charger, wallpaper, mattress, duvet, sheet, tile, hardwood, grandchildren, niece, nephew, uncle, aunt, flatmates, sibling, twin, resident, monster, shark, maniac, lunatic, velcro, champ, gym, uni, commute, zoom call, lot, bunch, ton, heaps,
  cat, kitten, rabbit, bird, duck, pigeon, squirrel, deer, sheep, horse, fox, livestock, wildlife, skateboard, app, account, profile, photo, picture, review, rating, menu, view, wifi, service, appointment, law`;

const DOG_NAMES: Phrases = `alfie, archie, bailey, bear, bella, benji, biscuit, bonnie, bruno, buddy, buster, charlie, coco, cooper, daisy, dexter, duke, finn, frankie, fido, gus, hugo, jack, koda, leo, lilly, loki, lola, lucy, luna,
  maggie, max, maya, milo, molly, murphy, nala, ollie, oscar, otis, penny, pepper, poppy, rex, rocky, rosie, roxy, ruby, sadie, sam, scout, stella, teddy, toby, tucker, willow, winston, zeus, ziggy, zoe`;

export const BREEDS: Phrases = `labrador, lab, retriever, golden, shepherd, german shepherd, gsd, alsatian, poodle, doodle, labradoodle, goldendoodle, cockapoo, cavapoo, maltipoo, spaniel, cocker, springer, cavalier, king charles,
  beagle, basset, dachshund, sausage dog, doxie, collie, border collie, aussie, australian, kelpie, heeler, husky, malamute, samoyed, akita, shiba, inu, corgi, terrier, jack russell, jrt, yorkie, yorkshire, westie, staffy, staffie,
  staffordshire, pitbull, pit bull, pittie, bully, bulldog, french bulldog, english bulldog, frenchie, pug, boxer, boston, rottweiler, rottie, doberman, dobermann, great dane, mastiff, bernese, bernard, newfoundland, greyhound, whippet, lurcher,
  vizsla, weimaraner, pointer, setter, dalmatian, ridgeback, malinois, chihuahua, pomeranian, pom, maltese, bichon, havanese, shih tzu, lhasa, pekingese, schnauzer, papillon, chow, sheltie, sheepdog`;

/** Breeds that overheat and run out of breath easily. */
export const FLAT_FACED: Phrases =
  'pug, bulldog, frenchie, boxer, boston, shih tzu, pekingese, lhasa, cavalier, mops, mastiff, chow';

export const EVERYDAY_WORDS: Phrases = [
  GRAMMAR,
  TIME_AND_NUMBER,
  DOING,
  DESCRIBING,
  THINGS,
  DOG_NAMES,
  BREEDS,
].join();
