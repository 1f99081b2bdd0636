name: Neckspring vault
japaneseName: 首はね跳び
japaneseReading: くびはねとび
taskGroup: rotation-vaults
position: 2
stage: elementary-3-4
preparatorySkillIds: [vault-forward-roll, mat-neckspring, mat-bridge]
explanation: >-
  This vault starts like a roll and ends in the air. Jump your hips up and lower the back of your
  head and shoulders onto the box, with your arms taking your weight. Leave your straight legs
  trailing behind you. Now wait a tiny moment, until your hips have tipped past your shoulders.
  Then whip your legs up and over, and push with both arms. The whip and the push together lift
  you off the box in an arch, and you land on your feet with bent knees.
keyPoints:
  - text: Use your arms to lower onto the back of your head.
    keyframe: back of head
  - text: Keep your feet behind until your hips pass your shoulders.
    keyframe: hips pass
  - text: Whip your straight legs up and over.
    keyframe: whip
  - text: Push until your arms are straight and fly in an arch.
    keyframe: push
  - text: Meet the mat with both feet and sink down.
    keyframe: soft landing
feelCues: ['Wait, wait, whip', Squashed like a spring, Tummy to the ceiling]
commonMistakes:
  - symptom: Your legs shoot straight up and you drop back onto the box.
    correction: Hold the fold until you feel your hips start to fall forward.
    remedialSkillId: mat-neckspring
  - symptom: Your knees bend and you just roll off the end.
    correction: Keep your legs long and low behind you, ready for the whip.
    remedialSkillId: vault-pike-forward-roll
safetyNote: >-
  Learn the whip on the floor first. On the box, your coach supports your back and arm over a
  thick mat. Tell them straight away if your neck feels sore.
requiresInstructor: true
quiz:
  - prompt: When do you whip your legs?
    options: [As you leave the board, When your hips tip past, When your back is lying flat]
    correctIndex: 1
    reason: Whipping at that moment sends you forward as well as up.
  - prompt: Where are your legs while you wait?
    options: [Straight and behind you, Tucked to your chest, Pointing at the ceiling]
    correctIndex: 0
    reason: Trailing legs have a long way to swing.
  - prompt: What rests on the box with your hands?
    options: [Your forehead and your elbows, Your lower back, Back of head and shoulders]
    correctIndex: 2
    reason: A tucked chin lets your shoulders share the load.
  - prompt: What do your arms do after the whip starts?
    options: [Hug your knees, Grip the box sides, Push the box away]
    correctIndex: 2
    reason: Your arms lift your head and shoulders off the box.
  - prompt: What shape do you fly in?
    options: [A ball, An arch, A sitting shape]
    correctIndex: 1
    reason: Open hips carry your feet round underneath you.
