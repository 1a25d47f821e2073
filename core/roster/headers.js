import { foldText } from '../rules/names.js';

const words = (list) => list.split(' ');

/** Headers without case, accents or spacing, best first. English, French, German, Spanish, Italian and Dutch. */
const HEADERS = {
  last: words(
    'lastname surname familyname longname langname nomfamille nomusage nachname familienname zuname ' +
      'apellidos apellido primerapellido apellido1 apellidopaterno cognome achternaam lname last',
  ),
  secondLast: words('segundoapellido apellido2 apellidomaterno'),
  first: words(
    'firstname forename givenname firstnames forenames givennames christianname prenom prenoms prenomusuel vorname ' +
      'vornamen rufname nombrepila primernombre voornaam fname first',
  ),
  // A whole name when it stands alone, and otherwise whichever half is missing.
  name: words('name nom nombre nome naam names noms namen nombres'),
  whole: words(
    'fullname nomcomplet nombrecompleto nomprenom nomsprenoms namevorname nachnamevorname apellidosnombre ' +
      'apellidonombre lastfirst lastnamefirstname surnameforename',
  ),
  team: words('team teams teamname equipe equipes nomequipe mannschaft equipo equipos'),
  pool: words('pool pools poule poules poolname group groupe gruppe grupo girone groep'),
};

const PEOPLE =
  /^(students?|pupils?|players?|eleves?|joueurs?|schuler(in|innen)?|schulers|spieler|alumn[oa]s?|estudiantes?|jugador(es)?)$/;
const FILLERS = new Set(words('s a in innen de d l du des del la et y and und of legal preferred'));

/** `{role, rank}` for a header that names one of our columns, where a lower rank is a surer match. Else null. */
function headerMeaning(cell) {
  const parts = foldText(cell.replace(/\(.*?\)/g, '')).match(/[a-z0-9]+/g) ?? [];
  const telling = parts.filter((part) => !FILLERS.has(part));
  const key = telling
    .filter((part) => !PEOPLE.test(part))
    .join('')
    .replace(/^(student|pupil|player|schuler)/, '');
  if (key === '') return telling.length > 0 ? { role: 'whole', rank: HEADERS.whole.length } : null;
  const role = Object.keys(HEADERS).find((name) => HEADERS[name].includes(key));
  return role ? { role, rank: HEADERS[role].indexOf(key), key } : null;
}

/** The columns that a row names, as `{role: index}`, or null if the row is no header. */
export function columnsNamedBy(cells) {
  const meanings = cells.map(headerMeaning);
  const best = (role) =>
    meanings
      .map((meaning, index) => ({ ...meaning, index }))
      .filter((meaning) => meaning.role === role)
      .sort((a, b) => a.rank - b.rank)[0];
  const [last, secondLast, first, name, whole, team, pool] = Object.keys(HEADERS).map(best);
  const indexes = (columns) =>
    Object.fromEntries(Object.entries({ ...columns, pool }).flatMap(([role, at]) => (at ? [[role, at.index]] : [])));

  if (last && (first ?? name)) return indexes({ last, secondLast, first: first ?? name });
  if (first && name) return indexes({ last: name, first });
  // "Last" and "First" by themselves are also people's names.
  const lone = whole ?? name ?? [last, first].find((half) => half && !['last', 'first'].includes(half.key));
  if (lone) return indexes({ whole: lone });
  return team ? indexes({ team }) : null;
}
