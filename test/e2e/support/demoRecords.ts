/** The records of the demo resident’s first apartment, as the API returns them. */
export async function loadDemoRecords(demo) {
  const resident = await demo.createClient('resident');
  const apartment = (await resident.listAll('/apartments')).find(({ number }) => number === '57');
  const apartmentPath = `apartments/${apartment.id}`;
  const [periods, meters, requests, notices, payments] = await Promise.all(
    ['periods', 'meters', 'requests', 'notices', 'payments'].map((name) =>
      resident.listAll(`/${apartmentPath}/${name}`),
    ),
  );
  const getMeterPath = (meterType: string) =>
    `${apartmentPath}/meters/${meters.find(({ type }) => type === meterType).id}`;
  return { apartment, apartmentPath, periods, meters, requests, notices, payments, getMeterPath };
}
