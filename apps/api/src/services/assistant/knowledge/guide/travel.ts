import type { GuideEntry } from '../shapes';

export const TRAVEL: Record<string, GuideEntry> = {
  'By car': {
    about: `car, road trip, seat belt, seatbelt, journey, car seat, car ride, in car, on drive,
      long drive, car window, head out, car boot, into car, dog guard, car harness, car crate,
      front seat, back seat, backseat, passenger seat, in boot, car journey, car trip,
      car travel, travel crate, bark in car, drive, driving, service station, rest stop,
      motorway, boot guard, dog guard for, hatchback`,
    also: 'travel, long, safe, trip, ride, head, whine',
    answer:
      'Secure your dog in a crate or a crash-tested harness, away from airbags and with its head inside. Reward getting in and lying quietly, first with the engine off. Start with short trips to nice places, feed a few hours before, and stop every two hours for water and a stroll. Never leave a dog in a parked car, even for minutes: it heats up fast enough to kill.',
  },
  'By train or bus': {
    about: `on train, by train, take train, train ride, train journey, train trip, bus, tram,
      tube, subway, metro, public transport, underground, ferry, taxi, uber, buses, on bus,
      ticket, by rail, on coach, amtrak`,
    answer:
      'Rules differ, so check with the operator: small dogs in a carrier often ride free, and larger ones may need a ticket or a muzzle. Practise on a short, quiet trip, keep the lead short, and avoid escalators.',
  },
  'Flying and borders': {
    about: `fly, flight, plane, airline, abroad, passport, border crossing, another country,
      cabin, overseas, europe, eu, international, to france, to spain, to ireland, to canada,
      to mexico, to italy, to germany, to uk, eurotunnel, eurostar, health certificate,
      paperwork, documents, to portugal, to holland, to europe, to usa, to australia,
      take abroad, go abroad, travel abroad, to switzerland, to austria, airplane, aeroplane`,
    answer:
      'Start months ahead. Most borders ask for a microchip, a rabies vaccination and papers from your vet; read the official rules for both directions. Airlines take only small dogs in the cabin, and many refuse flat-faced breeds in the hold.',
  },
  Holidays: {
    about: `holiday, vacation, camping, going away, hotel, weekend away, camp, tent, airbnb,
      caravan, campervan, cottage, staying with, on holiday, away for, hotel room, in laws,
      visiting family, stay with family, take with us, should pack, to pack, packing, glamping,
      staycation, first holiday, go to scotland, go to wales, go to cornwall`,
    orElse: 'trip, pack, travel',
    answer:
      'Pack the usual food, bowls, bed, lead, bags, a towel and the vaccination record, and look up a vet where you are going. Ask about the house rules when you book, keep to the usual times, let your dog sleep near you, and do not leave it alone in a strange room or a tent.',
  },
  Carriers: {
    about: 'carrier, backpack, sling, travel bag, bike trailer, bike basket',
    answer:
      'Choose one that is firm underneath, airy, and roomy enough to turn and lie down in. Leave it open at home with treats inside, then carry your dog for a minute at a time before a real trip. It gets warm inside, so take breaks.',
  },
  'Sitters, walkers and kennels': {
    about: `sitter, kennels, boarding, daycare, day care, walker, look after dog, dog sitting,
      pet sitting, house sitter, dog minder, dogsitter, leave with, boarding kennel, in kennels,
      stay with friend, mind dog, watch dog while, while we away, while i away, home boarding,
      stay at mums, stay at parents, stay with parents, stay with mum, sleepover, kennels or,
      or kennels, dog sitter, pet sitter`,
    also: 'holiday, away, pay, cost, find, choose',
    answer:
      'A sitter suits a dog that likes its home and its quiet; day care and kennels suit a sociable one. Meet them first, ask for insurance, references and how many dogs they take, and compare a few local prices. Try one day or night before a longer stay, and leave the usual food and your vet’s number.',
  },
};
