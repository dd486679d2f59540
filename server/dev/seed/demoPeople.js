import { deburr } from 'es-toolkit';

const FIRST_NAMES =
  `Priya Tomás Aiko Samuel Elin Marcus Leila Hugo Grace Mateo Nadia Owen Sofia Kwame
  Hannah Luca Mei Patrick Amara Felix Chloé Ravi Ingrid`.split(/\s+/);

const LAST_NAMES =
  `Raman Beltrán Kimura Nwosu Lund Bennett Farouk Moreau Adeyemi Rossi Petrova Gallagher
  Marín Mensah Fischer Conti Chen Doyle Diallo Brandt Dubois Kapoor Solberg Whitaker Novak Tanaka
  Costa Abbott Yilmaz`.split(/\s+/);

const COMPANIES = `Northfield Labs, Andes Freight, Juniper Dental Group, Brightwater Hotels,
  Fjord Cycles, Copperline Brewing, Atlas Veterinary, Maison Verte, Redwood Schools,
  Solano Foods, Kestrel Aviation, Tidewater Marine, Lumen Studios, Oakhurst Care,
  Summit Outfitters, Bluebell Bakery, Granite Works, Casco Bay Seafood, Pemberton Clinics,
  Ironwood Joinery, Larkspur Catering, Merrimack Print, Saltmarsh Distillery, Thornton Academy,
  Wren Pharmacy, Acadia Lodges, Beacon Fitness, Cobblestone Markets, Dunmore Dairy,
  Eastport Boatyard, Foxglove Nurseries`.split(/,\s+/);

// An area has only 100 fictional numbers, and two people with one number look like duplicates.
const AREA_CODES = [207, 401, 413, 508, 802, 860, 978];

function toAddressPart(text) {
  return deburr(text).toLowerCase().replaceAll(' ', '');
}

/** The lists have coprime lengths, so each index below 667 gives a different name. */
export function buildDemoPerson(index) {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  const company = COMPANIES[index % COMPANIES.length];
  const areaCode = AREA_CODES[Math.floor(index / 100) % AREA_CODES.length];

  return {
    firstName,
    lastName,
    company,
    email: `${toAddressPart(firstName)}.${toAddressPart(lastName)}@${toAddressPart(company)}.example`,
    phone: `+1 ${areaCode} 555 01${String(index % 100).padStart(2, '0')}`,
  };
}
