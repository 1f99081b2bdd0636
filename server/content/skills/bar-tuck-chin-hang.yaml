name: Tucked chin hang
japaneseName: ダンゴムシ
japaneseReading: だんごむし
taskGroup: hanging-drills
position: 3
stage: elementary-3-4
preparatorySkillIds: [bar-monkey-hang]
explanation: >-
  Stand close to a chest-high bar and hold it with your elbows fully bent. Squeeze your elbows
  against your ribs, then lift your knees and curl up like a woodlouse. Your chin stays above the
  bar without resting on it. Arms are strongest when they are folded close to your body, so you do
  not have to pull yourself up. You only have to stay there. This is the squeeze that keeps you
  near the bar in a pullover.
keyPoints:
  - text: Start close, with your elbows pressed to your ribs.
    keyframe: elbows in
  - text: Lift both knees towards your chest.
    keyframe: knees up
  - text: Keep your chin above the bar and keep breathing.
    keyframe: hold
  - text: Put your feet down before your arms give way.
    keyframe: feet down
feelCues: [Small as a woodlouse, Armpits shut tight, The bar stays by my chest]
commonMistakes:
  - symptom: You sink as soon as your feet leave the mat.
    correction: Stand nearer and close your armpits before you lift your knees.
    remedialSkillId: bar-monkey-hang
safetyNote: Never hook your chin on the bar, because you could knock your teeth if you slip.
requiresInstructor: false
quiz:
  - prompt: Where are your elbows?
    options: [Out like wings, Straight above your head, Against your ribs]
    correctIndex: 2
    reason: Folded arms are strongest when they are close to you.
  - prompt: Where is your chin?
    options: [Above the bar, Resting on the bar, Under the bar]
    correctIndex: 0
    reason: Your arms hold you up, and your chin touches nothing.
  - prompt: Your arms start to shake. What do you do?
    options: [Let go at once, Put your feet down, Hold your breath]
    correctIndex: 1
    reason: Standing up first means that you never drop.
