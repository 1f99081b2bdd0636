name: Forward roll dismount
japaneseName: 前回り下り
japaneseReading: まえまわりおり
taskGroup: forward-hip-circles
position: 1
stage: elementary-3-4
preparatorySkillIds:
  [bar-hip-hang, bar-jump-to-support, bar-front-support, bar-tucked-forward-roll-down]
explanation: >-
  Start tall on straight arms, then lean your chest far out over the bar. As your head goes down,
  fold at the hips and bend your knees. The weight of your top half tips you round, so there is no
  need to kick. Let your hands slide round the bar without opening. Once your legs are over, your
  bent arms work like brakes. Use them to lower both feet quietly, just under the bar on the side
  where you began.
keyPoints:
  - text: Reach your chest forward with a long back.
    keyframe: lean out
  - text: Fold over the bar and bend your knees.
    keyframe: fold
  - text: Brake with bent arms as your legs come over.
    keyframe: lower
  - text: Put both feet down together, close under the bar.
    keyframe: land
feelCues: ['Lean, fold, float down', My arms are brakes, Feet as quiet as a mouse]
commonMistakes:
  - symptom: Your feet slam down a long way in front of the bar.
    correction: Hold your elbows bent and bring your heels back underneath you.
    remedialSkillId: bar-tuck-chin-hang
  - symptom: You stop at the top because tipping over feels scary.
    correction: Get used to hanging folded over the bar, then roll with your coach's hand on your back.
    remedialSkillId: bar-hip-hang
safetyNote: Choose a bar no higher than your chest, with a mat below. Your fingers stay closed until you are standing.
requiresInstructor: true
quiz:
  - prompt: What starts you turning forward?
    options: [Leaning your chest out, A hard kick with both legs, A little jump]
    correctIndex: 0
    reason: Your top half is heavy enough to tip you over.
  - prompt: Where does your body fold round the bar?
    options: [At the knees, At the chest, At the hips]
    correctIndex: 2
    reason: The bar sits in the crease at the top of your legs.
  - prompt: What slows you down on the way to the mat?
    options: [Stretching your legs out, Tipping your head back, Keeping your elbows bent]
    correctIndex: 2
    reason: Bent arms hold your weight and let it down bit by bit.
  - prompt: Where should your feet arrive?
    options: [Far out in front of it, Close under the bar, Wide apart]
    correctIndex: 1
    reason: Feet that land beneath you show that the roll was under control.
  - prompt: When may you let go?
    options: [When you are upside down, Once you are standing, As your legs pass]
    correctIndex: 1
    reason: Until your feet are down, only your hands hold you up.
