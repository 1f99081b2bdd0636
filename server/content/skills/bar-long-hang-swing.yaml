name: Long-hang swing
japaneseName: 懸垂振動
japaneseReading: けんすいしんどう
taskGroup: hanging-swings
position: 1
stage: secondary
preparatorySkillIds: [bar-monkey-hang]
explanation: >-
  On the high bar your whole body swings like the pendulum of a clock. Hang from straight arms
  with your legs together. Let your shoulders stretch as you pass through the bottom, with your
  feet trailing a little. Then kick your toes forwards as you rise. Each swing rolls your hands
  slightly round the bar. At the top of the back swing you feel light for an instant, and that is
  when you shift them back on top. This is called regripping.
keyPoints:
  - text: Shift your hands back on top at the end of each back swing.
    keyframe: regrip
  - text: Relax your shoulders and be long through the bottom.
    keyframe: long at the bottom
  - text: Kick your toes forwards on the way up.
    keyframe: kick
  - text: Drop off only where the back swing pauses.
    keyframe: let go
feelCues: ['Heavy below, light on top', 'Long, kick, regrip', Tick-tock like a clock]
commonMistakes:
  - symptom: Your hands creep round until they feel about to slip.
    correction: Keep the swing low until you can regrip every time you reach the back.
    remedialSkillId: bar-monkey-hang
  - symptom: The swing is jerky and dies away.
    correction: Leave your elbows straight and save the kick until you have passed the posts.
    remedialSkillId: bar-monkey-hang
safetyNote: High-bar swings need a coach, dry hands and thick mats on both sides. Stop before your grip gets tired.
requiresInstructor: true
quiz:
  - prompt: How do your shoulders feel at the bottom?
    options: [Pulled down tight, Long and stretched, Twisted to one side]
    correctIndex: 1
    reason: Hanging long lets the swing run smoothly through its fastest part.
  - prompt: When do you kick your toes forwards?
    options: [As you start to rise, At the top of the back swing, As you swing back]
    correctIndex: 0
    reason: A kick just after the bottom lifts the front swing higher.
  - prompt: Where in the swing do you regrip?
    options: [At the very bottom, Halfway down to the front, At the top of the back]
    correctIndex: 2
    reason: Your hands carry almost no weight there.
  - prompt: Why do you need to regrip?
    options:
      [Your hands roll round the bar, Your arms need to bend and rest, Your swing must slow down]
    correctIndex: 0
    reason: Without it your fingers unwind a bit more on every swing.
  - prompt: What do your elbows do during the swing?
    options: [Bend at the bottom, Bend in front, Stay straight]
    correctIndex: 2
    reason: Pulling with your arms breaks the rhythm of the pendulum.
