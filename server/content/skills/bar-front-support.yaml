name: Front support
japaneseName: ツバメ
japaneseReading: つばめ
taskGroup: support-drills
position: 2
stage: elementary-1-2
preparatorySkillIds: [bar-jump-to-support]
explanation: >-
  In Japan this shape is called the swallow, because you look like a bird perched on a wire. Jump
  up and lock your elbows, with the bar at the very top of your thighs. Lift your chest and make
  your neck long. Then squeeze your legs together and stretch them behind you. Your chest in front
  balances your legs at the back, so you can stay perfectly still. Keep breathing, and see if you
  can count slowly to five.
keyPoints:
  - text: Lock your elbows, with the bar at the top of your thighs.
    keyframe: straight arms
  - text: Lift your chest and look straight ahead.
    keyframe: chest up
  - text: Stretch your legs together and hold still.
    keyframe: legs long
feelCues: [A bird on a wire, 'Long neck, proud chest', Legs zipped together]
safetyNote: If you start to tip forward, keep gripping and let your legs drop. Come down before your arms get tired.
requiresInstructor: false
quiz:
  - prompt: Where does the bar touch you?
    options: [At the top of your thighs, Across your lower ribs, Just above your knees]
    correctIndex: 0
    reason: Your body balances best close to the hips.
  - prompt: What do your elbows do?
    options: [Bend a little, Point outwards, Lock]
    correctIndex: 2
    reason: Straight arms hold you up without tiring quickly.
  - prompt: What balances your legs behind the bar?
    options: [Squeezing your fingers, Your chest in front, Your chin]
    correctIndex: 1
    reason: With some weight on each side, you do not tip either way.
