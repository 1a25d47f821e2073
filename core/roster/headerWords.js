import { wordList } from './cells.js';

/** The headers of each kind of column, without spacing or joining words. Where a list has two, the earlier is taken. */
export const HEADERS = {
  last: wordList(`
    lastname surname familyname lastnames surnames longname langname nomfamille nomusage nachname familienname zuname
    apellidos apellido primerapellido apellido1 apellidopaterno cognoms cognom cognome achternaam familienaam
    sobrenome apelido apelidos últimonome efternamn efternavn etternavn eftirnafn sukunimi perekonnanimi perenimi
    uzvārds pavardė nazwisko příjmení priezvisko priimek prezime vezetéknév családnév numefamilie mbiemri mbiemër
    soyadı soyad soyisim cyfenw sloinne επώνυμο επίθετο фамилия прізвище прозвішча презиме lname family last`),
  secondLast: wordList('segundoapellido apellido2 apellidomaterno'),
  prefix: wordList('tussenvoegsel tussenvoegsels voorvoegsel voorvoegsels tussenv voorv tussen tv tsv tvg'),
  first: wordList(`
    firstname forename givenname firstnames forenames givennames christianname prénom prénoms prénomusuel vorname
    vornamen rufname nombrepila primernombre roepnaam voornaam voornamen primeironome nomepróprio förnamn tilltalsnamn
    fornavn fornafn etunimi etunimet kutsumanimi eesnimi křestníjméno krstnémeno keresztnév utónév prenume prenumele
    imiona fname given first`),
  // A whole name when it stands alone, and otherwise whichever half is missing.
  name: wordList(`
    name nom nombre nome naam namn navn nafn nimi vārds vardas imię jméno meno ime név neve nume numele emri emër adı
    ad isim enw ainm όνομα имя імя име names noms namen nombres nomes nomi`),
  whole: wordList(`
    fullname nomcomplet nombrecompleto nomecompleto nominativo vollständigername volledigenaam teljesnév
    ονοματεπώνυμο фио фо фи піб фамилияимяотчество`),
  team: wordList(`
    team teams teamname équipe équipes noméquipe mannschaft equipo equipos equipa squadra ploeg joukkue drużyna
    csapat echipa takım ομάδα команда отбор`),
  pool: wordList(`
    pool pools poule poules poolname group groupe gruppe grupo gruppo girone groep grupp grupa grup ryhmä rühm
    skupina csoport группа група`),
  // Never imported, but they tell a header from a pupil.
  other: wordList(`
    id no nº n nr num number numéro nummer lp номер class classe klasse klas klass klasa clase turma curso luokka
    třída trieda razred osztály clasa sınıf τάξη класс клас разред section form year grade mark note notes email mail
    emailaddress courriel correo sex gender sexe sexo sesso geschlecht geslacht пол age dob born birthday birthdate
    datebirth datenaissance geburtsdatum geboortedatum fechanacimiento датарождения отчество rank points`),
};

/** Words for a pupil. Alone they head a column of whole names, and beside another word they add nothing. */
export const PEOPLE = new Set(
  wordList(`
    student students pupil pupils player players élève élèves joueur joueurs schüler schülerin schülerinnen schülers
    spieler alumno alumna alumnos alumnas estudiante estudiantes jugador jugadores aluno aluna alunos alunno alunni
    studente studenti leerling leerlingen elev elever elevi elevului oppilas oppilaan uczeń ucznia uczniowie žák žáka
    žiak učenik učenika tanuló öğrenci μαθητής ученик ученика ученики учащийся учащегося учень учня учні
    elevens mokinys mokinio skolēns skolēna õpilane õpilase žiaka učenec učenca öğrencinin μαθητή`),
);

export const JOINING_WORDS = new Set(
  wordList('de d l du des del do da la et y e i a și en och og ja и та and und of legal preferred'),
);
