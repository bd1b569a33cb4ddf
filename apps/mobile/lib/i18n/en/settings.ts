export const settings = {
  percent: '{{percent}}%',
  export: {
    progress: 'Exporting',
  },
  restore: {
    action: 'Restore from export',
    progress: 'Restoring',
    done: 'Restored {{what}}.',
    and: '{{most}} and {{last}}',
    dogs_one: '1 dog',
    dogs_other: '{{count}} dogs',
    walks_one: '1 walk',
    walks_other: '{{count}} walks',
    reactions_one: '1 reaction',
    reactions_other: '{{count}} reactions',
    nothingNew: 'Nothing new. Everything in that export is already here.',
    empty: 'That export has nothing in it.',
    refused: 'Nothing was restored. {{cause}}',
    record: {
      dog: 'dog {{position}} (id {{id}})',
      walk: 'walk {{position}} (id {{id}})',
      reaction: 'reaction {{position}} (id {{id}})',
    },
    problem: {
      fileTooLarge: '{{file}} is larger than {{fileLimit}} MB, the most that one file can be.',
      zipTooLarge: '{{file}} holds more than {{zipLimit}} MB, the most that one export can be.',
      damagedZip: '{{file}} is damaged, incomplete or locked with a password. Try another copy.',
      noJson: '{{file}} has no JSON file in it. Choose the zip that this app exported.',
      notUtf8:
        '{{file}} is neither a zip nor UTF-8 text. If you edited it, save it again as UTF-8.',
      notJson:
        '{{file}} is damaged, or is not JSON ({{detail}}). Choose the exported zip, or a JSON file from it.',
      foreign: '{{file}} is not an export from this app.',
      newer: '{{file}} comes from a newer version of the app. Update the app, then try again.',
      invalid: 'In {{file}}, {{record}} is not valid ({{detail}}).',
      future: 'In {{file}}, {{record}} lies in the future ({{detail}}). Check this phone’s date.',
      missingDog: 'In {{file}}, {{record}} belongs to a dog that is missing ({{detail}}).',
    },
  },
} as const;
