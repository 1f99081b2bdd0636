name: Leg-cut dismount with quarter turn
japaneseName: 転向前下り
japaneseReading: てんこうまえおり
taskGroup: forward-hip-circles
position: 3
stage: elementary-3-4
preparatorySkillIds: [bar-front-support, bar-stride-support]
explanation: >-
  Balance with one leg in front of the bar and one behind. Turn round the hand that is next to
  your front leg, so that its palm faces forward. This is called undergrip. Lean on that straight
  arm and lift the other hand away, like opening a gate. Swing your back leg through the gap and
  turn towards the hand that is still holding. Undergrip lets your arm untwist, so you can land
  side-on and keep hold of the bar.
keyPoints:
  - text: Turn the hand beside your front leg to undergrip.
    keyframe: undergrip
  - text: Lean on that straight arm and lift the other hand.
    keyframe: lean
  - text: Swing your back leg over as you start to turn.
    keyframe: leg over
  - text: Land side-on with bent knees, one hand still holding.
    keyframe: land
feelCues: ['Turn my hand, open the gate', Heavy on one arm, 'Lean, lift, land']
commonMistakes:
  - symptom: Your back foot catches on the bar.
    correction: Lean further over your holding hand, which makes the leg light enough to lift.
    remedialSkillId: bar-stride-support
  - symptom: Your arm twists and you have to let go.
    correction: Before you lean, check that the palm by your front leg faces forward.
    remedialSkillId: bar-support-travel
safetyNote: Have your coach steady your holding arm at first, and check that nobody is standing where your back leg will swing.
requiresInstructor: true
quiz:
  - prompt: Which hand changes to undergrip?
    options: [The one by your front leg, The one by your back leg, Whichever one is stronger]
    correctIndex: 0
    reason: That is the hand you turn around.
  - prompt: Where does your weight go before the leg lifts?
    options: [Onto your back leg, Behind the bar, Onto the holding arm]
    correctIndex: 2
    reason: Leaning to one side frees the other side to move.
  - prompt: Why does your other hand let go?
    options: [To reach down towards the mat, To make room for your leg, To hold your foot]
    correctIndex: 1
    reason: Your back leg passes just where that hand was.
  - prompt: How far do you turn?
    options: [A half turn, One whole turn round, A quarter turn]
    correctIndex: 2
    reason: A quarter turn leaves you standing side-on to the bar.
  - prompt: How many hands are on the bar as you land?
    options: [Both, One, Neither]
    correctIndex: 1
    reason: The undergrip hand stays on to steady you.
