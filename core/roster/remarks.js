// Tells the titles, footers and totals of a list from its names.
import { foldText } from '../rules/names.js';
import { DATE, EMAIL, hasDigit, hasSeveralWords, mostly, wordList, wordsOf } from './cells.js';
import { withoutSuffix } from './uniqueNames.js';
import { isSurnamePrefix } from './wholeNames.js';

const GRADEBOOK_ROW =
  /^(points possible|student,? test|test student|(class |overall |group )?average|moyennes?( de (la )?classe)?|durchschnitt|promedio|(grand )?total(es)?|summe|gesamt|anzahl|effectif)( \d.*)?$/;
const PAGE_NUMBER =
  /(^|[ -])(page|seite|pagina|pag|p|blz|sida|side|sivu|strona|strana|oldal|страница|стр|сторінка)\.? \d/;
const PRINTERS_LINE =
  /^(printed|generated|exported|created|updated|signed|end of|(edite|imprime) (le|par)|gedruckt|erstellt)\b|www\.|©/;
const BOYS_OR_GIRLS =
  /^(boys|girls|garcons|filles|jungen|jungs|madchen|chicos|chicas|ragazzi|ragazze|jongens|meisjes|meninos|meninas|мальчики|девочки)$/;

const CLASS_CODE = /(^| )\d{1,2}(\p{L}|eme|nde|ere)\d?( |$)/u;
const YEAR = /\b20\d\d\b/;
const ADULT = /^(mr|mrs|ms|mme|frau)\.? /;

const TITLE_WORDS = new Set(
  wordList(`
    class classe klasse klasa clase turma curso luokka třída razred osztály класс класса клас класу
    liste lista lijst listado elenco seznam список roster register klassenliste klassenlijst klasslista
    year form period term semester trimestre année schuljahr jahrgang spring
    school schule gymnasium école collège lycée colegio escola scuola skola szkoła школа academy college high primary
    teacher professeur prof lehrerin profesor docent учитель mr mrs ms mme frau signature unterschrift
    pe eps sport sports gym physical education badminton tennis volleyball basketball tournament tournoi turnier
    students pupils players names teams élèves schülerinnen alumnos alunos alunni leerlingen elever
    uczniów учеников учнів total totaal totale totalt count gesamt insgesamt razem итого всего всього
    date datum export report confidential`),
);

/** Title words that are also people's names, and so weigh less. */
const NAMELIKE_TITLE_WORDS = new Set(wordList('list lehrer klas klass herr autumn schüler stand grade'));

/** A title or a footer is at most this many rows. */
const MARGIN_ROWS = 4;
const LONGEST_NAME_WORDS = 4;

/**
 * Whether a text is no name. One sign is not enough, since Anna List and the 8B Falcons may be in the class.
 *   isAtEdge       it is the list's first or last row
 *   isSetApart     a blank line parts it from the list
 *   isAmongPeople  the list is of people, and not of teams
 */
export function readsAsRemark(text, { isAtEdge = false, isSetApart = false, isAmongPeople = false } = {}) {
  const name = withoutSuffix(text);
  const plain = foldText(name);
  const certain = [
    GRADEBOOK_ROW,
    PAGE_NUMBER,
    PRINTERS_LINE,
    BOYS_OR_GIRLS,
    DATE,
    EMAIL,
    /:( |$)/,
    /^[\p{P}\p{Sm}\d ]+$/u,
  ];
  if (certain.some((pattern) => pattern.test(plain))) return true;
  const words = wordsOf(plain);
  const titleWords = words.filter((word) => TITLE_WORDS.has(word)).length;
  const parts = name.split(' ').filter((part) => !isSurnamePrefix(part));
  const signs = [
    words.some((word) => NAMELIKE_TITLE_WORDS.has(word)),
    hasDigit(plain),
    isSetApart,
    parts.length > LONGEST_NAME_WORDS,
    isAmongPeople && YEAR.test(plain),
    isAmongPeople && isAtEdge && (CLASS_CODE.test(plain) || ADULT.test(plain)),
    isAtEdge && titleWords > 0 && parts.length !== 2,
    // Written as a sentence is.
    isAtEdge && /^\p{Lu}.* \p{Ll}{3}/u.test(parts.join(' ')),
  ];
  return titleWords + signs.filter(Boolean).length >= 2;
}

/** For each of `rows`, which are `{line, text}`, whether it is a remark. */
export function findRemarks(rows) {
  const written = rows.filter(({ text }) => text !== '');
  const gaps = written.flatMap(({ line }, index) => (index > 0 && line > written[index - 1].line + 1 ? [index] : []));
  const margin = gaps.length * 2 > written.length ? 0 : Math.min(MARGIN_ROWS, (written.length - 1) / 2);
  const start = gaps.find((index) => index <= margin) ?? 0;
  const end = gaps.filter((index) => index >= written.length - margin).pop() ?? written.length;
  const inner = written.slice(1, -1).map(({ text }) => text);
  const isAmongPeople = inner.length > 2 && mostly(inner, (text) => hasSeveralWords(text) && !hasDigit(text));
  const remarks = new Set(
    written.filter(({ text }, index) =>
      readsAsRemark(text, {
        isAtEdge: index === 0 || index === written.length - 1,
        isAmongPeople,
        isSetApart: index < start || index >= end,
      }),
    ),
  );
  // Then they are the names: "Class 8A" plays "Class 8B".
  const isNearlyEveryRow = written.length > 1 && remarks.size >= 0.75 * written.length;
  return rows.map((row) => !isNearlyEveryRow && remarks.has(row));
}
