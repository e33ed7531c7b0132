import { normalizeSearchText } from '../common';

/** Matched against the normalized service name; the first match wins. */
const SERVICE_KEYWORDS = [
  ['recalculation', /перерасч|корректир|recalc|adjust/],
  ['common_area', /(^| )(сои|одн|крсои)( |$)|общедом|common area/],
  ['sewerage', /водоотвед|канализ|сточн|sewer|wastewater|drain/],
  ['hot_water', /горяч|подогрев|(^| )гвс( |$)|hot water|water heating/],
  ['cold_water', /холодн|водоснабж|(^| )(хвс|вода)( |$)|water/],
  [
    'electricity_night',
    /(электр|electric).*(ноч|night| [тt] 2( |$))|(ноч|night).*(электр|electric)/,
  ],
  ['electricity_day', /электр|electric/],
  ['gas', /(^| )газ(оснабж|а? |а?$)|\bgas\b/],
  ['heat', /отоплен|тепл|heat/],
  ['waste', /(^| )(тко|тбо)( |$)|мусор|отход|waste|garbage|rubbish/],
  ['capital_repair', /капитальн|капремонт|capital repair|major repair/],
  ['intercom', /домофон|intercom|entryphone/],
  [
    'maintenance',
    /содержан|обслужив|ремонт|уборк|лифт|mainten|upkeep|repair|clean|elevator|\blift/,
  ],
] as const;

export type ServiceKind = (typeof SERVICE_KEYWORDS)[number][0] | 'other';

export function getServiceKind(service: string): ServiceKind {
  const normalizedService = normalizeSearchText(service);
  return SERVICE_KEYWORDS.find(([, pattern]) => pattern.test(normalizedService))?.[0] ?? 'other';
}
