name: Forward tuck circle
japaneseName: かかえ込み前回り
japaneseReading: かかえこみまえまわり
taskGroup: forward-hip-circles
position: 2
stage: elementary-3-4
preparatorySkillIds:
  [bar-forward-roll-dismount, bar-hip-hang, bar-tucked-hip-hang-swing, bar-hip-hang-to-support]
explanation: >-
  Tip forward until the bar sits deep in the fold of your hips. Move your hands to the backs of
  your thighs and press your elbows against the bar, so that it is locked in. Now pump with your
  lower legs, as you would on a swing. Stretch them as your head goes down, then snap your heels
  in as it comes up. A long shape gathers speed and a small shape spins quickly, which carries you
  over the top.
keyPoints:
  - text: Hug the backs of your thighs and lock the bar in with your elbows.
    keyframe: hold thighs
  - text: Straighten your knees as your head swings down.
    keyframe: legs long
  - text: Snap your heels to your bottom as your head rises.
    keyframe: heels in
  - text: Take the bar again once your chest is over it.
    keyframe: catch bar
feelCues: ['Long legs, quick heels', Elbows stuck to the bar, Round like a wheel]
commonMistakes:
  - symptom: Your elbows lift off and you wobble or slip.
    correction: Hug your thighs closer, until both elbows press on the bar.
    remedialSkillId: bar-hip-hang
  - symptom: You rock to and fro but never get over the top.
    correction: Build a bigger swing, and bend your knees sharply just after your head passes the bottom.
    remedialSkillId: bar-tucked-hip-hang-swing
safetyNote: Your hands leave the bar, so your coach stands beside you. Use a bar pad and never let go of your thighs while you spin.
requiresInstructor: true
quiz:
  - prompt: What do your hands hold during the circle?
    options: [The fronts of your ankles, Each other, The backs of your thighs]
    correctIndex: 2
    reason: Holding your thighs closes a ring round the bar.
  - prompt: Where do your elbows belong?
    options: [Pressed against the bar, Out wide like wings, Up by your ears]
    correctIndex: 0
    reason: They stop the bar from sliding out of your hip fold.
  - prompt: What do your knees do as your head swings down?
    options: [Bend tightly, Straighten, Open wide]
    correctIndex: 1
    reason: Long legs make the swing bigger.
  - prompt: Why do you pull your heels in on the way up?
    options: [To rest your legs, To spin faster, To slow down]
    correctIndex: 1
    reason: A small shape turns more quickly than a long one.
  - prompt: When do you reach for the bar again?
    options: [With your chest over it, While you are upside down, On the way down]
    correctIndex: 0
    reason: On top, your tummy rests on the bar while your hands move.
