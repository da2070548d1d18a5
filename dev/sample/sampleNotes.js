export const SAMPLE_NOTES_BY_MOOD = {
  1: [
    { body: "Awake since four\nWent over the same conversation again and again. Called in sick.", tags: ["sleep", "work"] },
    { body: "A heavy day\nDidn’t get much further than the sofa. Ate something, at least.", tags: ["health"] },
    { body: "Argued with Dad on the phone\nWe both said things we didn’t mean.", tags: ["family"] },
  ],
  2: [
    { body: "The deadline moved up again\nTight shoulders all afternoon. I skipped lunch, which never helps.", tags: ["work"] },
    { body: "Short night, short temper\nSnapped at Jonas over nothing and apologized later.", tags: ["sleep", "work"] },
    { body: "Cancelled on Marta\nRelieved for ten minutes, then lonely.", tags: ["friends"] },
    { body: "Headache from noon on\nToo much screen and not enough water.", tags: ["health"] },
  ],
  3: [
    { body: "Long day at work\nToo many calls and no lunch. Early night, phone in the other room.", tags: ["work", "sleep"] },
    { body: "Laundry, shopping, soup\nNothing special, and that was fine.", tags: [] },
    { body: "Slow start\nIt got easier once I picked one small task and finished it.", tags: ["work"] },
    { body: "Quiet office\nCleared half of my inbox and left on time for once.", tags: ["work"] },
    { body: "Lunch at my parents’\nPleasant, a little tiring. Took the long way home.", tags: ["family"] },
  ],
  4: [
    { body: "Slept through for the first time this week\nLeaving the phone in the kitchen seems to help.", tags: ["sleep"] },
    {
      body: "Coffee with Marta at the café by the bridge\nI told her how the month has really been. She just listened.",
      tags: ["friends", "outdoors"],
    },
    { body: "Ran before breakfast\nOnly twenty minutes, but my head was clear until evening.", tags: ["outdoors", "health"] },
    { body: "Asked for help with the report\nIt took Priya five minutes, and she seemed glad to be asked.", tags: ["work"] },
    { body: "Ate lunch in the park\nWatched a dog fail to catch a leaf for a quarter of an hour.", tags: ["outdoors"] },
    { body: "Baked Grandma’s apple cake\nIt sank in the middle and tasted exactly right.", tags: ["family"] },
  ],
  5: [
    { body: "Walked home along the river\nCold, clear and quiet. I felt like myself again.", tags: ["outdoors"] },
    { body: "Up to the lake with my sister\nSore legs, wet socks, and the best sandwich of my life.", tags: ["outdoors", "family"] },
    { body: "Board games until midnight\nLaughed so hard that I had to lie on the floor.", tags: ["friends"] },
  ],
};
