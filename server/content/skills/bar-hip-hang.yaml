name: Hip hang
japaneseName: ふとん干し
japaneseReading: ふとんほし
taskGroup: hanging-drills
position: 4
stage: elementary-1-2
preparatorySkillIds: [bar-front-support]
explanation: >-
  Imagine a towel drying on a rail. From front support, lean slowly forwards until you are folded
  over the bar. It should sit in the crease where your legs join your body, not on your soft
  tummy. Your chest hangs on one side and your legs on the other, so they balance each other. When
  you feel steady, let your arms dangle and breathe out. Take hold of the bar again before you
  lift your chest to come back up.
keyPoints:
  - text: Lean forwards slowly with both hands holding on.
    keyframe: lean
  - text: Fold with the bar in the crease of your hips.
    keyframe: fold
  - text: Let your arms and legs hang heavy.
    keyframe: hang loose
  - text: Find the bar with both hands before you rise.
    keyframe: hands back
feelCues: [A towel on a rail, 'Heavy head, heavy feet', Breathe out and flop]
safetyNote: Let your coach steady your legs when you first take your hands off, and come up if you feel dizzy.
requiresInstructor: true
quiz:
  - prompt: Where does the bar sit in a hip hang?
    options: [On your soft tummy, Under your lowest ribs, In your hip crease]
    correctIndex: 2
    reason: Your body folds easily there and the bar does not dig in.
  - prompt: What do your legs do while you hang?
    options: [Lift up high behind you, Hang down heavily, Kick in turn]
    correctIndex: 1
    reason: Their weight balances your chest on the other side.
  - prompt: What do you do before you come back up?
    options: [Hold the bar again, Swing both of your arms, Lift your heels]
    correctIndex: 0
    reason: You need your hands to press yourself back to support.
